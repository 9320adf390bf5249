import Redo2 from 'lucide-react-native/icons/redo-2';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/ui';
import type { SketchHistoryController } from '../hooks/useSketchHistory';

/** Undo, Redo and Clear, for a screen header. Clear asks nothing, since Undo reverts it. */
export function SketchHistoryButtons({
  history,
}: {
  history: SketchHistoryController;
}) {
  const { t } = useTranslation();
  const buttons = [
    {
      type: 'undo',
      icon: Undo2,
      label: t('common.undo'),
      isEnabled: history.canUndo,
    },
    {
      type: 'redo',
      icon: Redo2,
      label: t('sketch.redo'),
      isEnabled: history.canRedo,
    },
    {
      type: 'clear',
      icon: Trash,
      label: t('sketch.clear'),
      isEnabled: history.strokes.length > 0,
    },
  ] as const;

  return buttons.map(({ type, icon, label, isEnabled }) => (
    <IconButton
      key={type}
      icon={icon}
      label={label}
      disabled={!isEnabled}
      onPress={() => {
        history.dispatch({ type });
      }}
    />
  ));
}
