import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Plan } from '../../../../shared/domain/entities';
import { joinParts } from '../../../../shared/domain/joinParts';
import { buildExcerpt } from '../../../../shared/domain/text';
import { useRootNavigation } from '../../../../shared/navigation/routes';
import {
  AppText,
  createThemedStyles,
  Icon,
  IconTile,
  RADII,
  SPACING,
  TouchableCard,
} from '../../../../shared/ui';
import { SketchView } from '../../../sketch';

const MAX_EXCERPT_LENGTH = 140;

/** Shows the live idea while it exists, and the snapshot after its deletion. */
export function OriginCard({
  project,
  originIdea,
}: Pick<Plan, 'project' | 'originIdea'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const content = originIdea ?? project.originSnapshot;
  if (content === null) {
    return null;
  }
  const label = t(
    originIdea ? 'projects.origin.live' : 'projects.origin.deleted',
  );
  const detail = content.sketch
    ? t('projects.origin.sketch')
    : buildExcerpt(content.body, MAX_EXCERPT_LENGTH);
  const summary = joinParts([content.title, detail], ' · ');

  function openOrigin() {
    if (originIdea) {
      // `pop` returns to the idea if it is already in the stack.
      navigation.navigate(
        'IdeaDetail',
        { ideaId: originIdea.id },
        { pop: true },
      );
    } else {
      navigation.navigate('OriginSnapshot', { projectId: project.id });
    }
  }

  return (
    <TouchableCard
      aria-label={joinParts([label, summary])}
      onPress={openOrigin}
      style={styles.card}
    >
      {content.sketch ? (
        <SketchView sketch={content.sketch} isCropped style={styles.sketch} />
      ) : (
        <IconTile icon={Lightbulb} tone={originIdea ? 'accent' : 'neutral'} />
      )}
      <View style={styles.text}>
        <AppText variant="sectionLabel" color="textMuted">
          {label}
        </AppText>
        <AppText variant="secondary" numberOfLines={originIdea ? 1 : 2}>
          {summary}
        </AppText>
      </View>
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </TouchableCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.gap,
  },
  sketch: {
    width: 64,
    height: 64,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1, gap: 2 },
}));
