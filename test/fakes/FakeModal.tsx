import { useEffect, useEffectEvent, useRef } from 'react';
import { View, type ModalProps } from 'react-native';

/** Calls `onShow` and `onDismiss` as iOS does. The preset's mock calls neither. */
export function FakeModal({ visible = true, ...props }: ModalProps) {
  const wasVisible = useRef(false);
  const reportVisibility = useEffectEvent(() => {
    const callback = visible ? props.onShow : props.onDismiss;
    (callback as (() => void) | undefined)?.();
  });

  useEffect(() => {
    if (visible !== wasVisible.current) {
      wasVisible.current = visible;
      reportVisibility();
    }
  }, [visible]);

  return visible ? <View {...props} /> : null;
}
