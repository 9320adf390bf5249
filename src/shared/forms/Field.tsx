import type { PropsWithChildren, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { AppText, createThemedStyles, RADII } from '../ui';

interface FieldProps extends PropsWithChildren<Pick<ViewProps, 'style'>> {
  label?: string;
  ref?: Ref<View>;
}

/** A label above a control and its messages. The control repeats the label for screen readers. */
export function Field({ label, ref, style, children }: FieldProps) {
  const styles = useStyles();
  return (
    <View ref={ref} collapsable={false} style={[styles.field, style]}>
      {label !== undefined && (
        <AppText aria-hidden variant="secondary" weight="semibold">
          {label}
        </AppText>
      )}
      {children}
    </View>
  );
}

interface InputFrameProps extends ViewProps {
  isFocused?: boolean;
  hasError?: boolean;
}

/** The bordered box of every input. */
export function InputFrame({
  isFocused = false,
  hasError = false,
  style,
  children,
  ...viewProps
}: InputFrameProps) {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.frame, style]}>
      {children}
      {(isFocused || hasError) && (
        <View style={[styles.highlight, hasError && styles.errorHighlight]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // An overlay, because a wider border on the frame would move its content.
  highlight: {
    position: 'absolute',
    inset: -1,
    pointerEvents: 'none',
    borderRadius: RADII.input,
    borderWidth: 2,
    borderColor: colors.primaryText,
  },
  errorHighlight: { borderColor: colors.danger },
}));
