import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { Milestone, Project } from '../../../../shared/domain/entities';
import { joinParts } from '../../../../shared/domain/joinParts';
import {
  isMilestoneDone,
  isMilestoneOverdue,
  type Progress,
} from '../../../../shared/domain/planRules';
import { useRootNavigation } from '../../../../shared/navigation/routes';
import { useToday } from '../../../../shared/services';
import {
  AppText,
  AvatarStack,
  Badge,
  Icon,
  Touchable,
  useHasLargeText,
  useMotionDuration,
} from '../../../../shared/ui';
import { useProgressText } from '../../hooks/useProgressText';
import { useScheduleMarks } from '../../hooks/useScheduleMarks';
import { rowLayout } from './rowLayout';
import { ScheduleCaptions } from './ScheduleCaptions';

interface MilestoneButtonProps {
  milestone: Milestone;
  project: Project;
  progress: Progress;
}

function MilestoneButton({
  milestone,
  project,
  progress,
}: MilestoneButtonProps) {
  const navigation = useRootNavigation();
  const hasLargeText = useHasLargeText();
  const isOverdue = isMilestoneOverdue(milestone, progress, useToday());
  const marks = useScheduleMarks(milestone, project, isOverdue);
  const isDone = isMilestoneDone(progress);
  return (
    <Touchable
      aria-label={joinParts([
        milestone.title,
        marks.dateText,
        marks.warningText,
        ...milestone.responsibleEmails,
      ])}
      onPress={() => {
        navigation.navigate('MilestoneForm', {
          projectId: project.id,
          recordId: milestone.id,
        });
      }}
      style={styles.milestone}
    >
      <Icon
        icon={isDone ? CircleCheck : Flag}
        size={16}
        color={isDone ? 'textOnSuccess' : 'primaryText'}
      />
      <View style={[rowLayout.captions, styles.fill]}>
        <AppText weight="semibold" numberOfLines={3} style={styles.title}>
          {milestone.title}
        </AppText>
        <ScheduleCaptions {...marks} />
      </View>
      {!hasLargeText && <AvatarStack addresses={milestone.responsibleEmails} />}
    </Touchable>
  );
}

function Chevron({ isCollapsed }: { isCollapsed: boolean }) {
  const transitionDuration = useMotionDuration();
  return (
    <Animated.View
      style={{
        transform: [{ rotate: isCollapsed ? '-90deg' : '0deg' }],
        transitionProperty: 'transform',
        transitionDuration,
      }}
    >
      <Icon icon={ChevronDown} size={18} color="textMuted" />
    </Animated.View>
  );
}

interface SectionRowProps extends Progress {
  title: string;
  milestone: Milestone | null;
  project: Project;
  isCollapsed: boolean;
  onToggle: (milestoneId: string | null) => void;
}

export const SectionRow = memo(function SectionRow({
  title,
  milestone,
  project,
  isCollapsed,
  onToggle,
  ...progress
}: SectionRowProps) {
  const { t } = useTranslation();
  const progressText = useProgressText(progress);
  const toggleLabelKey = isCollapsed
    ? 'projects.sections.expand'
    : 'projects.sections.collapse';

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t(toggleLabelKey, { title })}
        aria-expanded={!isCollapsed}
        onPress={() => {
          onToggle(milestone?.id ?? null);
        }}
        style={[styles.toggle, milestone === null && styles.fill]}
      >
        <Chevron key={milestone?.id} isCollapsed={isCollapsed} />
        {milestone === null && (
          <AppText weight="semibold" style={styles.title}>
            {title}
          </AppText>
        )}
      </Touchable>
      {milestone && (
        <MilestoneButton
          milestone={milestone}
          project={project}
          progress={progress}
        />
      )}
      {progress.taskCount > 0 && (
        <View accessible role="img" aria-label={progressText.label}>
          <Badge
            tone={isMilestoneDone(progress) ? 'success' : 'neutral'}
            label={`${progress.doneCount}/${progress.taskCount}`}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
  // The target reaches into the screen margin, so that the chevron lines up with the card.
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginLeft: -12,
    paddingLeft: 12,
  },
  milestone: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 4,
    paddingRight: 4,
  },
  fill: { flex: 1 },
  title: { flexShrink: 1 },
});
