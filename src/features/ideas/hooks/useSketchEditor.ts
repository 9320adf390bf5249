import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../../shared/ui';
import { useSketchHistory } from '../../sketch';
import { useIdeaForm, type IdeaFormSource } from './useIdeaForm';

/** Connects the drawing to the idea form, which validates it and keeps its draft. */
export function useSketchEditor(source: IdeaFormSource) {
  const { t } = useTranslation();
  const form = useIdeaForm('sketch', source);
  const { control, formState, getFieldState } = form.methods;
  const { field, fieldState } = useController({ control, name: 'sketch' });
  const history = useSketchHistory(field.value, field.onChange);
  const detailsSheet = useSheet();
  const openDetails = detailsSheet.open;

  // The email field is in the sheet, so a save that it blocks opens the sheet.
  useEffect(() => {
    if (getFieldState('emails').invalid) {
      openDetails();
    }
  }, [formState.submitCount, getFieldState, openDetails]);

  const saveErrorMessage = form.hasSaveFailed ? t('common.saveError') : null;
  const errorMessage = fieldState.invalid
    ? t('sketch.errors.empty')
    : saveErrorMessage;

  return { form, history, detailsSheet, errorMessage };
}
