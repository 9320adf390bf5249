import { AccessibilityInfo, KeyboardAvoidingView, View } from 'react-native';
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
  const { left, right } = useSafeAreaInsets();
  const marginHorizontal = useContentMargin() + (left + right) / 2;
  return (
    <View role="status" style={[styles.toast, { marginHorizontal }]}>
      <AppText
        variant="secondary"
        color="textOnPrimary"
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText
            variant="secondary"
            weight="semibold"
            color="toastAction"
            maxFontSizeMultiplier={1.5}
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
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: SPACING.card,
    paddingRight: 4,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.borderRaised,
    backgroundColor: colors.toastBackground,
    boxShadow: SHADOWS.toast,
  },
  message: { flex: 1, paddingVertical: 12, paddingRight: SPACING.gap },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.gap },
}));
