import { useTranslation } from 'react-i18next';
import {
  CardGroup,
  ListRow,
  Sheet,
  type SheetController,
} from '../../../../shared/ui';
import type { MovableRow } from '../../domain/reorderRows';
import type { MoveRow } from '../../hooks/useMoveRow';
import { listMoveActions } from './moveActions';

interface MoveSheetProps {
  row: MovableRow;
  controller: SheetController;
  onMove: MoveRow;
}

export function MoveSheet({ row, controller, onMove }: MoveSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet controller={controller} title={row.item.title}>
      <CardGroup>
        {listMoveActions(row).map(({ labelKey, icon, toIndex }) => (
          <ListRow
            key={labelKey}
            icon={icon}
            title={t(labelKey)}
            trailing={null}
            onPress={() => {
              controller.close(() => {
                onMove(row, toIndex);
              });
            }}
          />
        ))}
      </CardGroup>
    </Sheet>
  );
}
