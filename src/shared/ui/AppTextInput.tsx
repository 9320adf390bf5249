import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from './theme/ThemeProvider';
import { MIN_TOUCH_SIZE, TYPOGRAPHY } from './theme/tokens';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: 'body' | 'cardTitle' | 'heading';
}

/** A text input in the app's type and colours, with no frame. */
export function AppTextInput({
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps) {
  const { colors, isDark } = useTheme();
  const { lineHeight, ...font } = TYPOGRAPHY[variant];
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primaryText}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={variant === 'body' ? 2 : 1.5}
      disableFullscreenUI
      {...inputProps}
      style={[
        styles.input,
        font,
        { color: colors.text },
        // On iOS a line height pushes the text of a single-line input off centre.
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
});
