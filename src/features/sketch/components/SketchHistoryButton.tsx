import Redo2 from 'lucide-react-native/icons/redo-2';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/ui';
import type { SketchHistoryController } from '../hooks/useSketchHistory';

const ACTIONS = {
  undo: { icon: Undo2, labelKey: 'common.undo', conditionName: 'canUndo' },
  redo: { icon: Redo2, labelKey: 'sketch.redo', conditionName: 'canRedo' },
  // Clear asks no question, since Undo reverts it.
  clear: { icon: Trash, labelKey: 'sketch.clear', conditionName: 'canClear' },
} as const;

interface SketchHistoryButtonProps {
  action: keyof typeof ACTIONS;
  history: SketchHistoryController;
}

export function SketchHistoryButton({
  action,
  history,
}: SketchHistoryButtonProps) {
  const { t } = useTranslation();
  const { icon, labelKey, conditionName } = ACTIONS[action];
  return (
    <IconButton
      icon={icon}
      label={t(labelKey)}
      disabled={!history[conditionName]}
      onPress={() => {
        history.dispatch({ type: action });
      }}
    />
  );
}
