import { useState, type PropsWithChildren } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Confirmation,
  InlineMessage,
  Sheet,
  type SheetController,
} from '../ui';
import { useDiscardQuestion } from './useDiscardQuestion';
import { ScrollToFieldContext } from './useFieldFocus';
import type { RecordForm, TitledValues } from './useRecordForm';

interface FormSheetProps<
  Values extends TitledValues,
> extends PropsWithChildren {
  form: RecordForm<Values>;
  controller: SheetController;
  title: string;
  /** Runs when the sheet has closed without a save. */
  onCancelled: () => void;
  onShown?: () => void;
}

/** A whole form in a sheet. The discard question replaces the fields, since iOS cannot swap modals. */
export function FormSheet<Values extends TitledValues>({
  form,
  controller,
  title,
  onCancelled,
  onShown,
  children,
}: FormSheetProps<Values>) {
  const { t } = useTranslation();
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const question = useDiscardQuestion(() => {
    form.discard();
    controller.close(onCancelled);
  });

  function requestClose() {
    if (form.getPhase() !== 'editing') {
      return;
    }
    if (form.hasChanges) {
      setIsAskingToDiscard(!isAskingToDiscard);
    } else {
      controller.close(onCancelled);
    }
  }

  return (
    <Sheet
      controller={controller}
      title={title}
      isTitleHidden={isAskingToDiscard}
      onRequestClose={requestClose}
      onShown={onShown}
    >
      {isAskingToDiscard ? (
        <Confirmation
          {...question}
          onCancel={() => {
            setIsAskingToDiscard(false);
          }}
        />
      ) : (
        <FormProvider {...form.methods}>
          <ScrollToFieldContext value={null}>{children}</ScrollToFieldContext>
          {form.hasSaveFailed && (
            <InlineMessage kind="banner" message={t('common.saveError')} />
          )}
          <Button
            label={t('common.save')}
            aria-busy={form.isSaving}
            onPress={form.submit}
          />
        </FormProvider>
      )}
    </Sheet>
  );
}
