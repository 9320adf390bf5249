import { useTranslation } from 'react-i18next';
import type { ConfirmationContent } from '../ui';

export function useDiscardQuestion(onDiscard: () => void): ConfirmationContent {
  const { t } = useTranslation();
  return {
    title: t('forms.discard.title'),
    message: t('forms.discard.message'),
    cancelLabel: t('forms.discard.cancel'),
    actions: [
      {
        label: t('forms.discard.confirm'),
        variant: 'danger',
        onPress: onDiscard,
      },
    ],
  };
}
