import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '../../../shared/domain/entities';
import {
  useRootNavigation,
  type RootScreenProps,
} from '../../../shared/navigation/routes';
import { usePlan } from '../../../shared/query';
import {
  IconButton,
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
} from '../../../shared/ui';
import { PlanList } from '../components/detail/PlanList';
import { ProjectMenu } from '../components/detail/ProjectMenu';
import { QuickAddProvider } from '../components/planning/QuickAddProvider';
import { useSharePlan } from '../hooks/useSharePlan';

// Past this scroll offset the large title has left the screen, and the bar shows it.
const BAR_TITLE_OFFSET = 40;

// Memoised, because the screen renders whenever it gains or loses focus.
const ProjectDetail = memo(function ProjectDetail({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { shareProject } = useSharePlan(plan);
  const [hasBarTitle, setHasBarTitle] = useState(false);
  const { id, title } = plan.project;

  return (
    <Screen>
      <ScreenHeader title={hasBarTitle ? title : undefined}>
        <IconButton
          icon={Share}
          label={t('common.share')}
          onPress={shareProject}
        />
        <IconButton
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => {
            navigation.navigate('ProjectForm', { recordId: id });
          }}
        />
        <ProjectMenu plan={plan} />
      </ScreenHeader>
      <PlanList
        plan={plan}
        onScroll={({ nativeEvent }) => {
          setHasBarTitle(nativeEvent.contentOffset.y > BAR_TITLE_OFFSET);
        }}
      />
    </Screen>
  );
});

export function ProjectDetailScreen({
  route,
}: RootScreenProps<'ProjectDetail'>) {
  const { projectId } = route.params;
  const query = usePlan(projectId);
  return (
    <QuickAddProvider key={projectId} projectId={projectId}>
      {query.data && !query.isError ? (
        <ProjectDetail plan={query.data} />
      ) : (
        <QueryFallbackScreen query={query} />
      )}
    </QuickAddProvider>
  );
}
