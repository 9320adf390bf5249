import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AnimatedCircularProgress,
  CircularProgress,
} from 'react-native-circular-progress';
import { AppText } from './AppText';
import { useTheme } from './theme/ThemeProvider';
import { useMotionDuration } from './theme/useLayout';

interface ProgressRingProps {
  /** Null when there is nothing to count. */
  percent: number | null;
  size?: number;
  /** Leave it off in a recycled list cell, which would animate between records. */
  isAnimated?: boolean;
}

export function ProgressRing({
  percent,
  size = 52,
  isAnimated = false,
}: ProgressRingProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const duration = useMotionDuration();
  // The animated ring renders on every frame of its animation, also of the one at mount.
  const [initialPercent] = useState(percent);
  const [hasChanged, setHasChanged] = useState(false);
  if (isAnimated && !hasChanged && percent !== initialPercent) {
    setHasChanged(true);
  }
  const ringProps = {
    size,
    width: 5,
    fill: percent ?? 0,
    rotation: 0,
    lineCap: 'round',
    tintColor: colors.primaryText,
    backgroundColor: colors.border,
  } as const;
  return (
    <View style={{ width: size, height: size }}>
      {hasChanged ? (
        <AnimatedCircularProgress
          {...ringProps}
          prefill={initialPercent ?? 0}
          duration={duration}
        />
      ) : (
        <CircularProgress {...ringProps} />
      )}
      <View style={[StyleSheet.absoluteFill, styles.label]}>
        <AppText
          variant="caption"
          weight="bold"
          maxFontSizeMultiplier={1}
          style={percent === 100 && styles.longLabel}
        >
          {percent === null ? '—' : t('common.percent', { percent })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', justifyContent: 'center' },
  longLabel: { fontSize: 11, letterSpacing: -0.3 },
});
