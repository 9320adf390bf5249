import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Milestone, Project } from '../../../../shared/domain/entities';
import { isTaskOverdue } from '../../../../shared/domain/planRules';
import { DateRangeField, InputFrame } from '../../../../shared/forms';
import { useToday } from '../../../../shared/services';
import {
  AppText,
  CheckboxMark,
  SPACING,
  Touchable,
} from '../../../../shared/ui';
import type { TaskValues } from '../../domain/formValues';
import { MilestoneSelect } from '../MilestoneSelect';

interface TaskDatesFieldProps {
  project: Project;
  milestones: Milestone[];
}

export function TaskDatesField({ project, milestones }: TaskDatesFieldProps) {
  const today = useToday();
  const [dueDate, done, milestoneId] = useWatch<
    TaskValues,
    ['dueDate', 'done', 'milestoneId']
  >({
    name: ['dueDate', 'done', 'milestoneId'],
  });
  const milestone = milestones.find(({ id }) => id === milestoneId);
  return (
    <DateRangeField
      projectRange={project}
      earliestDefaultDate={
        milestone?.startDate ?? milestone?.dueDate ?? project.startDate
      }
      isOverdue={isTaskOverdue({ dueDate, done }, today)}
    />
  );
}

export function MilestoneField({ milestones }: { milestones: Milestone[] }) {
  const { t } = useTranslation();
  const { field } = useController<TaskValues, 'milestoneId'>({
    name: 'milestoneId',
  });
  return (
    <MilestoneSelect
      label={t('projects.task.milestone')}
      noneLabel={t('projects.task.noMilestone')}
      milestones={milestones}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function DoneField() {
  const { t } = useTranslation();
  const { field } = useController<TaskValues, 'done'>({ name: 'done' });
  return (
    <InputFrame>
      <Touchable
        role="checkbox"
        aria-checked={field.value}
        onPress={() => {
          field.onChange(!field.value);
        }}
        style={styles.checkbox}
      >
        <CheckboxMark isChecked={field.value} />
        <AppText>{t('projects.task.done')}</AppText>
      </Touchable>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: 14,
  },
});
