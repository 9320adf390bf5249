import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from './IconButton';
import { createThemedStyles } from './theme/ThemeProvider';
import { RADII, SHADOWS, SPACING } from './theme/tokens';
import { useContentMargin } from './theme/useLayout';

const BUTTON_SIZE = 58;

/** The bottom padding that lets a list scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.screen;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  /** The bottom safe-area inset, on a screen without the tab bar. */
  bottomInset?: number;
}

export function FloatingButton({
  label,
  onPress,
  bottomInset = 0,
}: FloatingButtonProps) {
  const styles = useStyles();
  const right = useContentMargin();
  return (
    <IconButton
      icon={Plus}
      label={label}
      size={28}
      color="textOnPrimary"
      onPress={onPress}
      style={[styles.button, { right, bottom: SPACING.screen + bottomInset }]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floatingButton,
  },
}));
