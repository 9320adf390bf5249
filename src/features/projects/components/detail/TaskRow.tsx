import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Project, Task } from '../../../../shared/domain/entities';
import { joinParts } from '../../../../shared/domain/joinParts';
import { isTaskOverdue } from '../../../../shared/domain/planRules';
import { useRootNavigation } from '../../../../shared/navigation/routes';
import { useToday } from '../../../../shared/services';
import {
  AppText,
  AvatarStack,
  CheckboxMark,
  Icon,
  SPACING,
  Touchable,
  useHasLargeText,
} from '../../../../shared/ui';
import { useScheduleMarks } from '../../hooks/useScheduleMarks';
import { CardSegment } from './CardSegment';
import { rowLayout } from './rowLayout';
import { ScheduleCaptions } from './ScheduleCaptions';

interface TaskRowProps {
  task: Task;
  project: Project;
  isFirst: boolean;
  onToggle: (task: Task) => void;
}

export const TaskRow = memo(function TaskRow({
  task,
  project,
  isFirst,
  onToggle,
}: TaskRowProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOverdue = isTaskOverdue(task, useToday());
  const marks = useScheduleMarks(task, project, isOverdue);
  const hasLargeText = useHasLargeText();
  const hasNotes = task.notes !== '';

  return (
    <CardSegment isFirst={isFirst}>
      <View style={rowLayout.row}>
        <Touchable
          role="checkbox"
          aria-label={task.title}
          aria-checked={task.done}
          onPress={() => {
            onToggle(task);
          }}
          style={rowLayout.leading}
        >
          {/* The key stops a recycled cell from animating between two tasks. */}
          <CheckboxMark key={task.id} isChecked={task.done} />
        </Touchable>
        <Touchable
          aria-label={joinParts([
            task.title,
            marks.dateText,
            marks.warningText,
            hasNotes && t('projects.task.hasNotes'),
            ...task.responsibleEmails,
          ])}
          onPress={() => {
            navigation.navigate('TaskForm', {
              projectId: project.id,
              recordId: task.id,
            });
          }}
          style={styles.content}
        >
          <View style={styles.text}>
            <AppText
              weight={task.done ? 'regular' : 'medium'}
              color={task.done ? 'textMuted' : 'text'}
              numberOfLines={3}
              style={[styles.title, task.done && styles.doneTitle]}
            >
              {task.title}
            </AppText>
            <View style={rowLayout.captions}>
              <ScheduleCaptions {...marks} />
              {hasNotes && (
                <Icon icon={TextAlignStart} size={12} color="textMuted" />
              )}
            </View>
          </View>
          {!hasLargeText && <AvatarStack addresses={task.responsibleEmails} />}
        </Touchable>
      </View>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 54,
    paddingVertical: 8,
    paddingRight: SPACING.gap,
  },
  text: { flex: 1 },
  title: { lineHeight: 22 },
  doneTitle: { textDecorationLine: 'line-through' },
});
