import Tag from 'lucide-react-native/icons/tag';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_TITLE_LENGTH } from '../../../shared/domain/limits';
import { SaveButton, TextField, type RecordForm } from '../../../shared/forms';
import {
  Chip,
  COMPACT_FONT_SCALE,
  IconButton,
  ScreenHeader,
  SPACING,
} from '../../../shared/ui';
import { useCategories } from '../../categories';
import {
  SketchHistoryButton,
  type SketchHistoryController,
} from '../../sketch';
import type { IdeaValues } from '../domain/ideaSchema';

/** From this window width the title fits between Back and the actions. */
const SINGLE_ROW_MIN_WIDTH = 560;
/** Below this window width a long Save label and Clear do not both fit in the bar. */
const FULL_BAR_MIN_WIDTH = 360;

interface DetailsButtonProps {
  isIconOnly: boolean;
  onPress: () => void;
}

function DetailsButton({ isIconOnly, onPress }: DetailsButtonProps) {
  const { t } = useTranslation();
  const categoryId = useWatch<IdeaValues, 'categoryId'>({ name: 'categoryId' });
  const category = useCategories().categories.find(
    ({ id }) => id === categoryId,
  );
  const label = t('sketch.details');
  const accessibilityLabel = category ? `${label}, ${category.name}` : label;
  if (isIconOnly) {
    return (
      <IconButton icon={Tag} label={accessibilityLabel} onPress={onPress} />
    );
  }
  return (
    <Chip
      label={label}
      aria-label={accessibilityLabel}
      dotColor={category?.color}
      icon={category ? undefined : Tag}
      maxFontScale={COMPACT_FONT_SCALE}
      onPress={onPress}
    />
  );
}

interface SketchEditorHeaderProps {
  form: RecordForm<IdeaValues>;
  history: SketchHistoryController;
  onOpenDetails: () => void;
}

export function SketchEditorHeader({
  form,
  history,
  onOpenDetails,
}: SketchEditorHeaderProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isSingleRow = width >= SINGLE_ROW_MIN_WIDTH;
  const isNarrow = width < FULL_BAR_MIN_WIDTH;
  const clearButton = <SketchHistoryButton action="clear" history={history} />;

  const titleRow = (
    <View
      style={[
        styles.titleRow,
        isSingleRow ? styles.inlineTitleRow : styles.stackedTitleRow,
      ]}
    >
      <View style={styles.title}>
        <TextField
          isBare
          name="title"
          variant="cardTitle"
          label={t('forms.title')}
          placeholder={t('sketch.titlePlaceholder')}
          maxLength={MAX_TITLE_LENGTH}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          returnKeyType="done"
        />
      </View>
      {isNarrow && clearButton}
      <DetailsButton isIconOnly={isNarrow} onPress={onOpenDetails} />
    </View>
  );

  return (
    <>
      <ScreenHeader isFullWidth>
        {isSingleRow && titleRow}
        <SketchHistoryButton action="undo" history={history} />
        <SketchHistoryButton action="redo" history={history} />
        {!isNarrow && clearButton}
        <SaveButton form={form} />
      </ScreenHeader>
      {!isSingleRow && titleRow}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
  },
  stackedTitleRow: {
    marginTop: -6,
    paddingBottom: 6,
    paddingHorizontal: SPACING.screen,
  },
  // Takes the width from the header's empty title, which has a flex of 1.
  inlineTitleRow: { flex: 100, paddingRight: SPACING.gap },
  title: { flex: 1, marginRight: SPACING.gap },
});
