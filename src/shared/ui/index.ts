export { AppText } from './AppText';
export { AppTextInput, type AppTextInputProps } from './AppTextInput';
export { Avatar, AvatarStack } from './Avatar';
export { Badge } from './Badge';
export { Button } from './Button';
export { Card, CardGroup, TouchableCard } from './Card';
export { CheckboxMark } from './CheckboxMark';
export { Chip } from './Chip';
export { ColorDot } from './ColorDot';
export { ColorPicker } from './ColorPicker';
export {
  Confirmation,
  ConfirmationSheet,
  type ConfirmationAction,
  type ConfirmationContent,
} from './Confirmation';
export { EmptyState } from './EmptyState';
export { FLOATING_BUTTON_CLEARANCE, FloatingButton } from './FloatingButton';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { Illustration } from './Illustration';
export { InlineMessage } from './InlineMessage';
export { ListRow } from './ListRow';
export { ProgressRing } from './ProgressRing';
export {
  ErrorState,
  QueryFallback,
  QueryFallbackScreen,
} from './QueryFallback';
export { RadioRow } from './RadioRow';
export { RecordTitle } from './RecordTitle';
export { Screen, ScreenFooter, ScreenScrollView } from './Screen';
export { ScreenHeader, TabHeader } from './ScreenHeader';
export { SectionLabel } from './SectionLabel';
export { SegmentedControl } from './SegmentedControl';
export { Sheet } from './Sheet';
export { Skeleton } from './Skeleton';
export {
  CATEGORY_COLORS,
  STROKE_COLORS,
  type ColorName,
  type Tone,
} from './theme/colors';
export {
  createThemedStyles,
  ThemeProvider,
  useTheme,
} from './theme/ThemeProvider';
export * from './theme/tokens';
export * from './theme/useLayout';
export { hideToast, showToast, ToastHost } from './toast';
export { Touchable } from './Touchable';
export { useAnnouncement } from './useAnnouncement';
export { useSheet, type SheetController } from './useSheet';
