import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Button, InlineMessage, ScreenFooter } from '../../../shared/ui';
import { ProgressBar } from './ProgressBar';

// A longer message scrolls, so that large text cannot push the button off screen.
const MAX_MESSAGE_HEIGHT_RATIO = 0.3;

interface ActionFooterProps {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
  progressLabel: string;
  /** From 0 to 1 while the action runs, and otherwise null. */
  progress: number | null;
  errorMessage: string | null;
}

/** The button of a long action. A progress bar replaces it while the action runs. */
export function ActionFooter({
  progressLabel,
  progress,
  errorMessage,
  ...buttonProps
}: ActionFooterProps) {
  const maxHeight = useWindowDimensions().height * MAX_MESSAGE_HEIGHT_RATIO;
  return (
    <ScreenFooter>
      {errorMessage !== null && (
        <ScrollView alwaysBounceVertical={false} style={{ maxHeight }}>
          <InlineMessage kind="banner" message={errorMessage} />
        </ScrollView>
      )}
      {progress === null ? (
        <Button {...buttonProps} />
      ) : (
        <ProgressBar label={progressLabel} fraction={progress} />
      )}
    </ScreenFooter>
  );
}
