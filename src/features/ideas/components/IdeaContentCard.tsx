import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Idea } from '../../../shared/domain/entities';
import { AppText, Card } from '../../../shared/ui';
import { SketchView } from '../../sketch';

// Of the window's height, so that the whole sketch is visible without scrolling.
const SKETCH_HEIGHT_RATIO = 0.42;

/** The sketch or the body. A note that is only a title has no card. */
export function IdeaContentCard({ idea }: { idea: Idea }) {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * SKETCH_HEIGHT_RATIO;

  if (idea.sketch) {
    return (
      <Card style={[styles.sketchCard, { height }]}>
        <SketchView
          isCropped
          sketch={idea.sketch}
          accessibilityLabel={t('ideas.detail.sketch', { title: idea.title })}
        />
      </Card>
    );
  }
  const body = idea.body.trim();
  return body === '' ? null : (
    <Card>
      <AppText selectable>{body}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  sketchCard: { padding: 0, overflow: 'hidden' },
});
