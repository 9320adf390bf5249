import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IdeaContent } from '../../../shared/domain/entities';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { usePlan } from '../../../shared/query';
import {
  AppText,
  Card,
  QueryFallback,
  RecordTitle,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../../../shared/ui';
import { SketchView } from '../../sketch';

function SnapshotContent({ title, body, sketch }: IdeaContent) {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <RecordTitle>{title}</RecordTitle>
      <AppText variant="secondary" color="textMuted">
        {t('projects.origin.snapshotHint')}
      </AppText>
      {sketch && (
        <Card style={styles.sketchCard}>
          <SketchView
            sketch={sketch}
            accessibilityLabel={t('projects.origin.sketch')}
            style={{ aspectRatio: sketch.width / sketch.height }}
          />
        </Card>
      )}
      {body !== '' && (
        <Card>
          <AppText selectable>{body}</AppText>
        </Card>
      )}
    </ScreenScrollView>
  );
}

/** The whole text or drawing of a deleted idea, read-only. */
export function OriginSnapshotScreen({
  route,
}: RootScreenProps<'OriginSnapshot'>) {
  const { t } = useTranslation();
  const query = usePlan(route.params.projectId);
  const snapshot = query.data?.project.originSnapshot;
  return (
    <Screen>
      <ScreenHeader title={t('projects.origin.snapshotTitle')} />
      {snapshot ? (
        <SnapshotContent {...snapshot} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sketchCard: { padding: 0, overflow: 'hidden' },
});
