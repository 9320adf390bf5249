import type { LucideIcon } from 'lucide-react-native';
import { Button, InlineMessage, ScreenFooter } from '../../../shared/ui';
import { ProgressBar } from './ProgressBar';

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
  return (
    <ScreenFooter>
      {errorMessage !== null && (
        <InlineMessage kind="banner" message={errorMessage} />
      )}
      {progress === null ? (
        <Button {...buttonProps} />
      ) : (
        <ProgressBar label={progressLabel} fraction={progress} />
      )}
    </ScreenFooter>
  );
}
