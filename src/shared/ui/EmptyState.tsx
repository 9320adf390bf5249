import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from './AppText';
import { ScreenScrollView } from './Screen';
import { SPACING } from './theme/tokens';

// Below this height, scaled by the font size, the illustration would push the actions out of view.
const MIN_HEIGHT_WITH_ILLUSTRATION = 360;

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** Fills the rest of a screen. Its children are the next actions. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps) {
  const { fontScale } = useWindowDimensions();
  const [isShort, setIsShort] = useState(false);
  return (
    <ScreenScrollView
      onLayout={({ nativeEvent: { layout } }) => {
        setIsShort(layout.height < MIN_HEIGHT_WITH_ILLUSTRATION * fontScale);
      }}
      contentContainerStyle={styles.content}
    >
      {!isShort && illustration}
      <View style={styles.column}>
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
        <AppText color="textMuted" style={[styles.text, styles.message]}>
          {message}
        </AppText>
        {children}
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.screen,
    paddingTop: SPACING.gap,
  },
  column: { width: '100%', maxWidth: 320, gap: SPACING.gap },
  text: { textAlign: 'center' },
  message: { marginBottom: SPACING.gap },
});
