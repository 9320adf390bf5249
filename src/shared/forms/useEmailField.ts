import { useState } from 'react';
import { useController } from 'react-hook-form';
import {
  commitPendingEmails,
  type EmailInput,
  type EmailProblem,
} from '../domain/emailAddresses';
import { MAX_EMAIL_COUNT } from '../domain/limits';
import { queryKeys, useReadOnce } from '../query';

const MAX_SUGGESTION_COUNT = 3;
// A separator or closing bracket shows that an address is complete.
const SEPARATOR_PATTERN = /[,;>\n]|\S\s/;

export function useEmailField() {
  const { field, fieldState } = useController<{ emails: EmailInput }, 'emails'>(
    {
      name: 'emails',
    },
  );
  const { addresses, pendingText } = field.value;
  const [commitProblem, setCommitProblem] = useState<EmailProblem | null>(null);
  const { data: usedAddresses = [] } = useReadOnce(
    queryKeys.usedEmailAddresses(),
    repository => repository.emailAddresses.listUsed(),
  );

  function updateValue(value: EmailInput, problem: EmailProblem | null = null) {
    field.onChange(value);
    setCommitProblem(problem);
  }

  function commitText(text: string) {
    const { value, problem } = commitPendingEmails({
      addresses,
      pendingText: text,
    });
    updateValue(value, problem);
  }

  function changeText(text: string) {
    const input = { addresses, pendingText: text };
    const isAppended = text.length > pendingText.length;
    if (
      isAppended &&
      SEPARATOR_PATTERN.test(text) &&
      commitPendingEmails(input).problem !== 'emailInvalid'
    ) {
      commitText(text);
    } else {
      updateValue(input);
    }
  }

  const typedText = pendingText.trim().toLowerCase();
  const suggestionCount =
    addresses.length < MAX_EMAIL_COUNT ? MAX_SUGGESTION_COUNT : 0;

  return {
    addresses,
    pendingText,
    problem:
      commitProblem ?? (fieldState.error?.message as EmailProblem | undefined),
    suggestions: usedAddresses
      .filter(
        address => address.includes(typedText) && !addresses.includes(address),
      )
      .slice(0, suggestionCount),
    registerRef: field.ref,
    changeText,
    commitText,
    removeAddress: (address: string) => {
      updateValue({
        addresses: addresses.filter(other => other !== address),
        pendingText,
      });
    },
  };
}
