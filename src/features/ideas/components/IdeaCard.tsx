import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Category } from '../../../shared/domain/entities';
import { joinParts } from '../../../shared/domain/joinParts';
import { useDateFormatter } from '../../../shared/i18n';
import { useRootNavigation } from '../../../shared/navigation/routes';
import type { IdeaSummary } from '../../../shared/ports/repository';
import {
  AppText,
  Badge,
  createThemedStyles,
  IconTile,
  RADII,
  SPACING,
  TouchableCard,
  useHasLargeText,
} from '../../../shared/ui';
import { SketchView } from '../../sketch';
import { useOpenCategorySheet } from './CategorySheetProvider';
import { KIND_APPEARANCES } from './kindAppearances';
import { StatusBadge } from './StatusBadge';

interface IdeaCardProps {
  idea: IdeaSummary;
  category: Category | undefined;
}

export const IdeaCard = memo(function IdeaCard({
  idea,
  category,
}: IdeaCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const openCategorySheet = useOpenCategorySheet();
  const hasLargeText = useHasLargeText();
  const { icon, nameKey } = KIND_APPEARANCES[idea.kind];
  const dateText = useDateFormatter().formatTimestamp(idea.createdAt);
  const isConverted = idea.status === 'converted';
  const labelParts = [
    idea.title,
    t(nameKey),
    category?.name,
    isConverted && t('ideas.statuses.converted'),
    dateText,
  ];

  return (
    <TouchableCard
      aria-label={joinParts(labelParts)}
      accessibilityHint={idea.excerpt}
      onPress={() => {
        navigation.navigate('IdeaDetail', { ideaId: idea.id });
      }}
      onLongPress={() => {
        openCategorySheet(idea);
      }}
      style={[styles.card, !hasLargeText && styles.row]}
    >
      <IconTile icon={icon} />
      <View style={!hasLargeText && styles.fill}>
        <AppText weight="semibold" numberOfLines={hasLargeText ? 3 : 2}>
          {idea.title}
        </AppText>
        <AppText variant="secondary" color="textMuted" numberOfLines={1}>
          {idea.excerpt || t(nameKey)}
        </AppText>
        <View style={styles.badges}>
          {category && (
            <Badge label={category.name} dotColor={category.color} />
          )}
          {isConverted && <StatusBadge status={idea.status} />}
          <AppText variant="caption" color="textMuted">
            {dateText}
          </AppText>
        </View>
      </View>
      {idea.thumbnail && (
        <SketchView
          isCropped
          sketch={idea.thumbnail}
          style={styles.thumbnail}
        />
      )}
    </TouchableCard>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: { gap: SPACING.gap, marginBottom: 10, padding: 14 },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    minHeight: 24,
    marginTop: 8,
  },
  thumbnail: {
    alignSelf: 'flex-start',
    width: '23%',
    maxWidth: 76,
    aspectRatio: 1,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
