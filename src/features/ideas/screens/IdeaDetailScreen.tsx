import type { RootScreenProps } from '../../../shared/navigation/routes';
import {
  QueryFallbackScreen,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
} from '../../../shared/ui';
import { IdeaActions } from '../components/IdeaActions';
import { IdeaContentCard } from '../components/IdeaContentCard';
import { IdeaHeading } from '../components/IdeaHeading';
import { IdeaProperties } from '../components/IdeaProperties';
import { ProjectButton } from '../components/ProjectButton';
import { useIdeaDetail } from '../hooks/useIdeaDetail';

export function IdeaDetailScreen({ route }: RootScreenProps<'IdeaDetail'>) {
  const query = useIdeaDetail(route.params.ideaId);
  const detail = query.data;
  if (query.isError || !detail) {
    return <QueryFallbackScreen query={query} />;
  }
  return (
    <Screen>
      <ScreenHeader>
        <IdeaActions {...detail} />
      </ScreenHeader>
      <ScreenScrollView>
        <IdeaHeading {...detail} />
        <IdeaContentCard idea={detail.idea} />
        <IdeaProperties idea={detail.idea} />
      </ScreenScrollView>
      <ScreenFooter>
        <ProjectButton {...detail} />
      </ScreenFooter>
    </Screen>
  );
}
