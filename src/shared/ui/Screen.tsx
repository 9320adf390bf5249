import type { PropsWithChildren, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from './theme/ThemeProvider';
import { SPACING } from './theme/tokens';
import { useContentMargin } from './theme/useLayout';

/**
 * The root of every screen. It clears the top and side insets and shrinks for the
 * keyboard. The header is inside it, so the keyboard needs no header offset.
 */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** Scrolling content that is centred on wide screens and clears the home bar. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const styles = useStyles();
  const paddingHorizontal = useContentMargin();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.screen;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal, paddingBottom },
        contentContainerStyle,
      ]}
    />
  );
}

/** A bar below the scrolling content, for the main action of a screen. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const styles = useStyles();
  const margin = useContentMargin();
  const { left, right, bottom } = useSafeAreaInsets();
  // The bar reaches across the side insets, and its content stays clear of them.
  const insetStyle = {
    marginLeft: -left,
    marginRight: -right,
    paddingLeft: left + margin,
    paddingRight: right + margin,
    paddingBottom: Math.max(bottom, SPACING.gap),
  };
  return <View style={[styles.footer, insetStyle]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { gap: SPACING.gap, paddingTop: 4 },
  footer: {
    gap: 8,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
