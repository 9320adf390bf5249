import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../../shared/domain/entities';
import {
  useRootNavigation,
  type RootScreenProps,
} from '../../../shared/navigation/routes';
import { usePlan } from '../../../shared/query';
import {
  AppText,
  Button,
  COMPACT_FONT_SCALE,
  EmptyState,
  Illustration,
  QueryFallback,
  Screen,
  ScreenHeader,
  SegmentedControl,
  useContentMargin,
} from '../../../shared/ui';
import { ReorderList } from '../components/reorder/ReorderList';
import { buildReorderRows, type ReorderMode } from '../domain/reorderRows';

function NothingToReorder() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <EmptyState
      illustration={<Illustration icon={ArrowUpDown} />}
      title={t('planning.reorder.emptyTitle')}
      message={t('planning.reorder.emptyMessage')}
    >
      <Button
        label={t('planning.reorder.emptyAction')}
        onPress={() => {
          navigation.goBack();
        }}
      />
    </EmptyState>
  );
}

function ReorderPlan({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const paddingHorizontal = useContentMargin();
  const hasTasks = plan.tasks.length > 0;
  const hasMilestones = plan.milestones.length > 0;
  const [mode, setMode] = useState<ReorderMode>(
    hasTasks ? 'tasks' : 'milestones',
  );
  const rows = useMemo(() => buildReorderRows(plan, mode), [plan, mode]);

  if (rows.length === 0) {
    return <NothingToReorder />;
  }
  return (
    <>
      <View style={[styles.controls, { paddingHorizontal }]}>
        {hasTasks && hasMilestones && (
          <SegmentedControl
            label={t('planning.reorder.mode')}
            options={[
              { value: 'tasks', label: t('projects.sections.tasks') },
              { value: 'milestones', label: t('planning.reorder.milestones') },
            ]}
            value={mode}
            onChange={setMode}
          />
        )}
        <AppText
          variant="secondary"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t('planning.reorder.hint')}
        </AppText>
      </View>
      <ReorderList key={mode} rows={rows} hasMilestones={hasMilestones} />
    </>
  );
}

export function ReorderPlanScreen({ route }: RootScreenProps<'ReorderPlan'>) {
  const { t } = useTranslation();
  const query = usePlan(route.params.projectId);
  return (
    <Screen>
      <ScreenHeader title={t('planning.reorder.title')} />
      {query.data && !query.isError ? (
        <ReorderPlan plan={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10, paddingBottom: 8 },
});
