import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Plan } from '../../../../shared/domain/entities';
import { calculateProgress } from '../../../../shared/domain/planRules';
import { useRootNavigation } from '../../../../shared/navigation/routes';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  useContentMargin,
} from '../../../../shared/ui';
import type { PlanRow } from '../../domain/planRows';
import { getSectionTitle } from '../../domain/sectionTitle';
import { usePlanRows } from '../../hooks/usePlanRows';
import { useRevealRow } from '../../hooks/useRevealRow';
import { useToggleTask } from '../../hooks/useToggleTask';
import { AddTaskRow, type FocusedRow } from '../planning/AddTaskRow';
import { EmptyPlanRow } from './EmptyPlanRow';
import { ProjectOverview } from './ProjectOverview';
import { SectionRow } from './SectionRow';
import { TaskRow } from './TaskRow';

// By default FlashList mounts the first screen two rows a commit.
const INITIAL_RENDER_OPTIONS = { initialDrawBatchSize: 8 };

const getRowKey = (row: PlanRow) => row.key;
const getRowType = (row: PlanRow) => row.type;

interface PlanListProps extends Pick<ScrollViewProps, 'onScroll'> {
  plan: Plan;
}

export function PlanList({ plan, onScroll }: PlanListProps) {
  const { project, originIdea } = plan;
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const paddingHorizontal = useContentMargin();
  const bottomInset = useSafeAreaInsets().bottom;
  const toggleTask = useToggleTask();
  const { rows, toggleSection } = usePlanRows(plan);
  const [focusedRow, setFocusedRow] = useState<FocusedRow | null>(null);
  const focusedRowIndex = rows.findIndex(row => row.key === focusedRow?.key);
  const { listRef, handleLayout } = useRevealRow<PlanRow>(
    focusedRowIndex,
    focusedRow?.height ?? 0,
  );
  const hasMilestones = plan.milestones.length > 0;

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<PlanRow>) => {
      switch (row.type) {
        case 'emptyPlan':
          return <EmptyPlanRow />;
        case 'section':
          return (
            <SectionRow
              {...row.progress}
              title={getSectionTitle(row.milestone, hasMilestones, t)}
              milestone={row.milestone}
              project={project}
              isCollapsed={row.isCollapsed}
              onToggle={toggleSection}
            />
          );
        case 'task':
          return (
            <TaskRow
              task={row.task}
              project={project}
              isFirst={row.isFirst}
              onToggle={toggleTask}
            />
          );
        case 'addTask':
          // The key stops a recycled cell from carrying its focus to another section.
          return (
            <AddTaskRow
              key={row.key}
              rowKey={row.key}
              milestone={row.milestone}
              isFirst={row.isFirst}
              onFocusChange={setFocusedRow}
            />
          );
      }
    },
    [project, hasMilestones, t, toggleSection, toggleTask],
  );

  return (
    <View style={styles.fill} onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        ListHeaderComponent={
          <ProjectOverview
            project={project}
            originIdea={originIdea}
            {...calculateProgress(plan.tasks)}
          />
        }
        overrideProps={INITIAL_RENDER_OPTIONS}
        onScroll={onScroll}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal,
          paddingBottom: FLOATING_BUTTON_CLEARANCE + bottomInset,
        }}
      />
      {focusedRowIndex < 0 && (
        <FloatingButton
          label={t('projects.task.new')}
          bottomInset={bottomInset}
          onPress={() => {
            navigation.navigate('TaskForm', { projectId: project.id });
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
