import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { MAX_TASK_TITLE_LENGTH } from '../../../../shared/domain/limits';
import {
  AppTextInput,
  CheckboxMark,
  createThemedStyles,
  Icon,
  InlineMessage,
  RADII,
  SPACING,
  Touchable,
} from '../../../../shared/ui';
import { isTaskTitleTooLong, parseTaskTitles } from '../../domain/taskLines';
import { rowLayout } from '../detail/rowLayout';
import { useQuickAddContext } from './QuickAddProvider';

type QuickAddInputProps = Pick<
  TextInputProps,
  'autoFocus' | 'onFocus' | 'onBlur'
>;

export function QuickAddInput(focusProps: QuickAddInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const quickAdd = useQuickAddContext();
  const titles = parseTaskTitles(quickAdd.text);

  return (
    <>
      <View style={[rowLayout.row, styles.row]}>
        <View style={[rowLayout.leading, styles.checkbox]}>
          <CheckboxMark isChecked={false} />
        </View>
        <AppTextInput
          {...focusProps}
          aria-label={t('planning.quickAdd.input')}
          placeholder={t('planning.quickAdd.placeholder')}
          // A single-line input would drop the line breaks of a pasted list.
          multiline
          returnKeyType="done"
          submitBehavior={quickAdd.text === '' ? 'blurAndSubmit' : 'submit'}
          value={quickAdd.text}
          onChangeText={quickAdd.changeText}
          onSubmitEditing={quickAdd.submit}
          style={styles.input}
        />
        {titles.length > 0 && (
          <Touchable
            aria-label={t('planning.quickAdd.submit')}
            onPress={quickAdd.submit}
            style={styles.submitTarget}
          >
            <View style={styles.submitCircle}>
              <Icon icon={ArrowUp} size={18} color="textOnPrimary" />
            </View>
          </Touchable>
        )}
      </View>
      {titles.some(isTaskTitleTooLong) && (
        <View style={styles.message}>
          <InlineMessage
            message={t('planning.quickAdd.tooLong', {
              maxLength: MAX_TASK_TITLE_LENGTH,
            })}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { alignItems: 'center', paddingRight: 4 },
  checkbox: { opacity: 0.4 },
  input: {
    flex: 1,
    minHeight: 48,
    maxHeight: 120,
    paddingTop: 12,
    paddingBottom: 12,
  },
  submitTarget: { alignItems: 'center', justifyContent: 'center' },
  submitCircle: {
    padding: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  message: {
    paddingHorizontal: SPACING.card,
    paddingTop: 8,
    paddingBottom: SPACING.gap,
  },
}));
