import { useEffect, useEffectEvent } from 'react';

const FRAME_INTERVAL_MS = 16;

/** Calls the latest `listener` about 60 times a second while `isEnabled` is true. */
export function useEachFrame(isEnabled: boolean, listener: () => void): void {
  const onFrame = useEffectEvent(listener);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const timer = setInterval(() => {
      onFrame();
    }, FRAME_INTERVAL_MS);
    return () => {
      clearInterval(timer);
    };
  }, [isEnabled]);
}
