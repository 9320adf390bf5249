import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { createThemedStyles } from './theme/ThemeProvider';
import { RADII, TYPOGRAPHY } from './theme/tokens';
import { useAnnouncement } from './useAnnouncement';

const APPEARANCES = {
  error: { icon: CircleAlert, color: 'danger' },
  warning: { icon: TriangleAlert, color: 'warning' },
  banner: { icon: CircleAlert, color: 'textOnDanger' },
} as const;

interface InlineMessageProps {
  message: string;
  /** `banner` is an error on its own surface, for a whole form or sheet. */
  kind?: keyof typeof APPEARANCES;
  maxFontScale?: number;
}

/** A screen reader announces the message when it appears or changes. */
export function InlineMessage({
  message,
  kind = 'error',
  maxFontScale = 2,
}: InlineMessageProps) {
  const styles = useStyles();
  const { icon, color } = APPEARANCES[kind];
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  const lineHeight = TYPOGRAPHY.secondary.lineHeight * fontScale;
  useAnnouncement(message);

  return (
    <View
      accessible
      role="alert"
      style={[styles.row, kind === 'banner' && styles.banner]}
    >
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon icon={icon} size={16} color={color} />
      </View>
      <AppText
        variant="secondary"
        color={color}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.text}
      >
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: 6 },
  banner: {
    padding: 12,
    borderRadius: RADII.input,
    backgroundColor: colors.dangerSurface,
  },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
}));
