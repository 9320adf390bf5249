import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { RepositoryReader } from '../../shared/ports/repository';
import { queryKeys, useReadOnce } from '../../shared/query';
import { DraftSheet } from './DraftSheet';

function listDrafts(repository: RepositoryReader) {
  return repository.drafts.listSummaries();
}

interface NextDraftSheetProps {
  recordIds: readonly string[];
  onAnswered: (recordId: string) => void;
}

/** Reads the drafts when it mounts, because another screen may have saved or removed some. */
function NextDraftSheet({ recordIds, onAnswered }: NextDraftSheetProps) {
  const { data: drafts } = useReadOnce(queryKeys.storedDrafts(), listDrafts);
  const draft = drafts?.find(({ target }) =>
    recordIds.includes(target.recordId),
  );
  if (draft === undefined) {
    return null;
  }
  return (
    <DraftSheet
      key={draft.target.recordId}
      draft={draft}
      onAnswered={() => {
        onAnswered(draft.target.recordId);
      }}
    />
  );
}

/** Offers the drafts that existed at launch, one at a time, while the tabs are in front. */
export function DraftPrompt() {
  const isFocused = useIsFocused();
  const [answeredIds, setAnsweredIds] = useState<string[]>([]);
  const { data: drafts = [] } = useReadOnce(
    queryKeys.launchDrafts(),
    listDrafts,
  );
  const unansweredIds = drafts
    .map(({ target }) => target.recordId)
    .filter(recordId => !answeredIds.includes(recordId));

  if (unansweredIds.length === 0 || !isFocused) {
    return null;
  }
  return (
    <NextDraftSheet
      recordIds={unansweredIds}
      onAnswered={recordId => {
        setAnsweredIds([...answeredIds, recordId]);
      }}
    />
  );
}
