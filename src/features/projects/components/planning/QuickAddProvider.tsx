import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import { useDiscardQuestion } from '../../../../shared/forms';
import { createRequiredContext } from '../../../../shared/services/createRequiredContext';
import { ConfirmationSheet, useSheet } from '../../../../shared/ui';
import { useQuickAdd, type QuickAdd } from '../../hooks/useQuickAdd';

const [QuickAddContext, useQuickAddContext] =
  createRequiredContext<QuickAdd>('QuickAdd');

export { useQuickAddContext };

/**
 * Holds the inline text above the list, which recycles its rows. Back saves the
 * text, and asks only about text that cannot be saved.
 */
export function QuickAddProvider({
  projectId,
  children,
}: PropsWithChildren<{ projectId: string }>) {
  const navigation = useNavigation();
  const quickAdd = useQuickAdd(projectId);
  const sheet = useSheet();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  async function saveAndLeave(action: NavigationAction) {
    if (await quickAdd.saveRemainingText()) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
      sheet.open();
    }
  }

  usePreventRemove(quickAdd.hasUnsavedText, ({ data }) => {
    void saveAndLeave(data.action);
  });

  const question = useDiscardQuestion(() => {
    quickAdd.discard();
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  });

  return (
    <QuickAddContext value={quickAdd}>
      {children}
      <ConfirmationSheet controller={sheet} {...question} />
    </QuickAddContext>
  );
}
