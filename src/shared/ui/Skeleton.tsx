import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';
import { createThemedStyles } from './theme/ThemeProvider';
import { RADII, SPACING } from './theme/tokens';
import { useContentMargin } from './theme/useLayout';

// Most reads finish sooner, and a skeleton that short would only flicker.
const DELAY_MS = 150;
const TITLE_WIDTHS = ['55%', '70%', '45%', '60%'] as const;

export function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingHorizontal = useContentMargin();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => {
      setIsVisible(true);
    }, DELAY_MS);
    return () => {
      clearTimeout(timer);
    };
  }, []);

  if (!isVisible) {
    return <View style={styles.list} />;
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { paddingHorizontal }]}
    >
      {TITLE_WIDTHS.map(width => (
        <Card key={width} style={styles.card}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { flex: 1, gap: SPACING.gap, paddingTop: 4, overflow: 'hidden' },
  card: { flexDirection: 'row', gap: SPACING.gap },
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
  lines: { flex: 1, gap: SPACING.gap, paddingVertical: 4 },
  line: {
    height: 12,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  shortLine: { width: '30%' },
}));
