import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { AppText } from './AppText';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { createThemedStyles } from './theme/ThemeProvider';
import { RADII, SHADOWS, SPACING } from './theme/tokens';
import { useContentMargin, useMotionDuration } from './theme/useLayout';
import { Touchable } from './Touchable';

interface ToastAction {
  label: string;
  onPress: () => void;
}

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;
const MAX_FONT_SCALE = 1.5;
// With less width for the message, scaled by the font size, the action moves below it.
const MIN_MESSAGE_WIDTH = 130;

/** Toasts render beneath a sheet, so an error inside a sheet must be inline. */
export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    text1: message,
    props: { action },
    visibilityTime: action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}

interface ToastContentProps {
  message: string;
  action?: ToastAction;
}

function ToastContent({ message, action }: ToastContentProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const marginHorizontal = useContentMargin() + (left + right) / 2;
  return (
    <View role="status" style={[styles.toast, { marginHorizontal }]}>
      <AppText
        variant="secondary"
        color="textOnPrimary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.message,
          {
            flexBasis: MIN_MESSAGE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE),
          },
        ]}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText
            variant="secondary"
            weight="semibold"
            color="toastAction"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader could still activate it.
  message: ({
    isVisible,
    text1 = '',
    props,
  }: ToastConfigParams<{ action?: ToastAction }>) =>
    isVisible && <ToastContent message={text1} action={props.action} />,
};

interface ToastHostProps {
  /** Keeps the toast above a tab bar, a footer or a floating button. */
  isRaised: boolean;
}

export function ToastHost({ isRaised }: ToastHostProps) {
  const styles = useStyles();
  const duration = useMotionDuration();
  const marginBottom =
    useSafeAreaInsets().bottom +
    (isRaised ? FLOATING_BUTTON_CLEARANCE - SPACING.gap : SPACING.gap);
  // The library's own keyboard avoidance works on iOS only.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <View style={[styles.area, { marginBottom }]}>
        <Toast
          avoidKeyboard={false}
          config={TOAST_CONFIG}
          type="message"
          position="bottom"
          bottomOffset={0}
          animationConfig={{ type: 'timing', duration }}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'box-none',
    overflow: 'hidden',
  },
  area: { flex: 1, pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: 48,
    paddingLeft: SPACING.card,
    paddingRight: 4,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.borderRaised,
    backgroundColor: colors.toastBackground,
    boxShadow: SHADOWS.toast,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: 12,
    paddingRight: SPACING.gap,
  },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.gap },
}));
