import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmationSheet, useSheet } from '../ui';
import { useDiscardQuestion } from './useDiscardQuestion';
import type { RecordForm, TitledValues } from './useRecordForm';

/** Asks before a screen with a changed form is left. During a save, Back does nothing. */
export function DiscardGuard<Values extends TitledValues>({
  form,
}: {
  form: RecordForm<Values>;
}) {
  const navigation = useNavigation();
  const sheet = useSheet();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(form.hasChanges || form.isSaving, ({ data }) => {
    const phase = form.getPhase();
    if (phase === 'closed') {
      navigation.dispatch(data.action);
    } else if (phase === 'editing') {
      setBlockedAction(data.action);
      sheet.open();
    }
  });

  const question = useDiscardQuestion(() => {
    form.discard();
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  });

  return <ConfirmationSheet controller={sheet} {...question} />;
}
