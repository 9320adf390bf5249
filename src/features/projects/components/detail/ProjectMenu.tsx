import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { Plan } from '../../../../shared/domain/entities';
import { useRootNavigation } from '../../../../shared/navigation/routes';
import {
  Button,
  CardGroup,
  IconButton,
  ListRow,
  Sheet,
  useSheet,
} from '../../../../shared/ui';
import { NextStepsSheet } from '../planning/NextStepsSheet';
import { ShiftSheet } from '../planning/ShiftSheet';
import { DeleteProjectSheet } from './DeleteProjectSheet';

/** The ellipsis button, its sheet, and the sheets that its actions open. */
export function ProjectMenu({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const menu = useSheet();
  const nextStepsSheet = useSheet();
  const shiftSheet = useSheet();
  const deleteSheet = useSheet();

  function openReorderScreen() {
    navigation.navigate('ReorderPlan', { projectId: plan.project.id });
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('projects.detail.moreActions')}
        onPress={menu.open}
      />
      <Sheet controller={menu} title={plan.project.title}>
        <CardGroup>
          <ListRow
            icon={Send}
            title={t('planning.nextSteps.title')}
            subtitle={t('planning.nextSteps.summary')}
            onPress={() => {
              menu.close(nextStepsSheet.open);
            }}
          />
          <ListRow
            icon={CalendarClock}
            title={t('planning.shift.title')}
            subtitle={t('planning.shift.summary')}
            onPress={() => {
              menu.close(shiftSheet.open);
            }}
          />
          <ListRow
            icon={ArrowUpDown}
            title={t('planning.reorder.title')}
            subtitle={t('planning.reorder.summary')}
            onPress={() => {
              menu.close(openReorderScreen);
            }}
          />
        </CardGroup>
        <Button
          variant="dangerLink"
          icon={Trash}
          label={t('projects.deletion.project')}
          onPress={() => {
            menu.close(deleteSheet.open);
          }}
        />
      </Sheet>
      <NextStepsSheet plan={plan} controller={nextStepsSheet} />
      <ShiftSheet plan={plan} controller={shiftSheet} />
      <DeleteProjectSheet plan={plan} controller={deleteSheet} />
    </>
  );
}
