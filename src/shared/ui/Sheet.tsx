import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { createThemedStyles } from './theme/ThemeProvider';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from './theme/tokens';
import { useMotionDuration } from './theme/useLayout';
import type { SheetController } from './useSheet';
import { useSheetDrag } from './useSheetDrag';

interface SheetProps extends PropsWithChildren {
  controller: SheetController;
  title: string;
  /** For content that shows the title itself. */
  isTitleHidden?: boolean;
  /** Handles the backdrop, a downward drag and Android's Back. By default it closes. */
  onRequestClose?: () => void;
  /** Focus an input here: Android can ignore `autoFocus` before the sheet's window has focus. */
  onShown?: () => void;
}

/** A bottom sheet. Its children are mounted only while it is on screen. */
export function Sheet({
  controller,
  title,
  isTitleHidden = false,
  onRequestClose = () => {
    controller.close();
  },
  onShown,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // react-native-animatable reads a duration of 0 as its default of one second.
  const duration = Math.max(1, useMotionDuration());
  const { offset, handleProps } = useSheetDrag(onRequestClose, duration);
  // onModalHide comes before iOS has dismissed the modal, and Android has no onDismiss.
  const hiddenEventName = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';
  // An opened file can cover the screen. Android then removes the dialog, but the
  // modal would still take every press of Back. iOS keeps the modal in front.
  const canShow = useIsFocused() || Platform.OS === 'ios';

  return (
    <Modal
      isVisible={controller.isVisible && canShow}
      onModalShow={onShown}
      {...{ [hiddenEventName]: controller.handleHidden }}
      aria-label={title}
      onBackButtonPress={onRequestClose}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropOpacity={1}
      customBackdrop={
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onRequestClose}
          style={styles.backdrop}
        />
      }
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      deviceWidth={width}
      deviceHeight={height}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + SPACING.gap }]}
      >
        <Animated.View
          onAccessibilityEscape={onRequestClose}
          style={[styles.sheet, { transform: [{ translateY: offset }] }]}
        >
          <View {...handleProps} style={styles.handleArea}>
            <View style={styles.handle} />
            {!isTitleHidden && (
              <AppText role="heading" variant="cardTitle" numberOfLines={2}>
                {title}
              </AppText>
            )}
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: Math.max(insets.bottom, SPACING.screen) },
            ]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: {
    gap: 16,
    paddingTop: 10,
    paddingBottom: SPACING.gap,
    paddingHorizontal: SPACING.screen,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.screen },
}));
