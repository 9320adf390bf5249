import { useTranslation } from 'react-i18next';
import type { Plan } from '../../../../shared/domain/entities';
import {
  AppText,
  Avatar,
  Button,
  CardGroup,
  ListRow,
  Sheet,
  useHasLargeText,
  type SheetController,
} from '../../../../shared/ui';
import { listResponsiblePeople } from '../../domain/nextSteps';
import { useSharePlan } from '../../hooks/useSharePlan';

interface NextStepsSheetProps {
  plan: Plan;
  controller: SheetController;
}

function PersonList({ plan, controller }: NextStepsSheetProps) {
  const { t } = useTranslation();
  const { shareNextSteps } = useSharePlan(plan);
  const hasLargeText = useHasLargeText();
  const people = listResponsiblePeople(plan);

  if (people.length === 0) {
    return (
      <>
        <AppText color="textMuted">{t('planning.nextSteps.nobody')}</AppText>
        <Button
          variant="secondary"
          label={t('common.done')}
          onPress={() => {
            controller.close();
          }}
        />
      </>
    );
  }
  return (
    <>
      <AppText color="textMuted">{t('planning.nextSteps.hint')}</AppText>
      <CardGroup>
        {people.map(({ address, openTaskCount: count }) => (
          <ListRow
            key={address}
            leading={!hasLargeText && <Avatar address={address} size={36} />}
            title={address}
            subtitle={
              count === 0
                ? t('planning.nextSteps.noOpenTasks')
                : t('planning.nextSteps.openTaskCount', { count })
            }
            trailing={count === 0 ? null : undefined}
            disabled={count === 0}
            onPress={() => {
              controller.close(() => {
                shareNextSteps(address);
              });
            }}
          />
        ))}
      </CardGroup>
    </>
  );
}

export function NextStepsSheet(props: NextStepsSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet controller={props.controller} title={t('planning.nextSteps.title')}>
      <PersonList {...props} />
    </Sheet>
  );
}
