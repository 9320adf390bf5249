import Calendar from 'lucide-react-native/icons/calendar';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../../../shared/domain/joinParts';
import { calculateProgressPercent } from '../../../../shared/domain/planRules';
import { useDateFormatter } from '../../../../shared/i18n';
import { useRootNavigation } from '../../../../shared/navigation/routes';
import type { ProjectSummary } from '../../../../shared/ports/repository';
import {
  AppText,
  Badge,
  Icon,
  ProgressRing,
  SPACING,
  TouchableCard,
} from '../../../../shared/ui';
import { STATUS_LABEL_KEYS } from '../../domain/statusLabels';
import { useProgressText } from '../../hooks/useProgressText';
import { StatusBadge } from '../StatusBadge';
import { NextUpPanel } from './NextUpPanel';

export const ProjectCard = memo(function ProjectCard({
  project,
}: {
  project: ProjectSummary;
}) {
  const { t } = useTranslation();
  const { formatRange, formatRelativeDate } = useDateFormatter();
  const navigation = useRootNavigation();
  const progress = useProgressText(project);
  const isActive = project.status === 'active';
  const nextTask = isActive ? project.nextTask : null;
  const dateText =
    formatRange(project, { shouldIncludeYear: true }) ?? t('projects.noDates');
  const overdueText =
    isActive &&
    project.overdueCount > 0 &&
    t('projects.list.overdueCount', { count: project.overdueCount });

  return (
    <TouchableCard
      aria-label={joinParts([
        project.title,
        dateText,
        t(STATUS_LABEL_KEYS[project.status]),
        project.isFromIdea && t('projects.origin.live'),
        progress.label,
        overdueText,
        nextTask && t('projects.list.nextUp'),
        nextTask && nextTask.title,
        nextTask && nextTask.dueDate && formatRelativeDate(nextTask.dueDate),
      ])}
      onPress={() => {
        navigation.navigate('ProjectDetail', { projectId: project.id });
      }}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.heading}>
          <AppText variant="cardTitle" numberOfLines={3}>
            {project.title}
          </AppText>
          <View style={styles.dates}>
            <Icon icon={Calendar} size={14} color="textMuted" />
            <AppText variant="secondary" color="textMuted" style={styles.text}>
              {dateText}
            </AppText>
          </View>
        </View>
        <ProgressRing percent={calculateProgressPercent(project)} />
      </View>
      <View style={styles.badges}>
        <StatusBadge status={project.status} />
        {project.isFromIdea && (
          <Badge
            tone="accent"
            icon={Lightbulb}
            label={t('projects.origin.live')}
          />
        )}
        {overdueText && <Badge tone="danger" label={overdueText} />}
        <AppText
          variant="caption"
          weight="semibold"
          color="textMuted"
          style={styles.count}
        >
          {progress.text}
        </AppText>
      </View>
      {nextTask && <NextUpPanel {...nextTask} />}
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.gap, marginBottom: SPACING.gap },
  row: { flexDirection: 'row', gap: SPACING.gap },
  heading: { flex: 1, justifyContent: 'center', gap: 4 },
  dates: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  count: { marginLeft: 'auto' },
});
