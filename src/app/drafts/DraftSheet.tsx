import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import type { DraftSummary } from '../../shared/domain/draft';
import { useDateFormatter } from '../../shared/i18n';
import { useRootNavigation } from '../../shared/navigation/routes';
import type { WriteContext } from '../../shared/ports/useCase';
import { useWrite } from '../../shared/query';
import {
  AppText,
  Card,
  ConfirmationSheet,
  InlineMessage,
  useSheet,
} from '../../shared/ui';
import { openDraftForm } from './openDraftForm';

const KIND_KEYS = {
  note: 'app.drafts.kinds.note',
  sketch: 'app.drafts.kinds.sketch',
  category: 'app.drafts.kinds.category',
  project: 'app.drafts.kinds.project',
  milestone: 'app.drafts.kinds.milestone',
  task: 'app.drafts.kinds.task',
} as const;

function deleteDraft({ transaction }: WriteContext, recordId: string) {
  return transaction.drafts.deleteByRecordId(recordId);
}

interface DraftSheetProps {
  draft: DraftSummary;
  onAnswered: () => void;
}

/** Opens when it mounts, and again when the draft cannot be discarded. */
export function DraftSheet({ draft, onAnswered }: DraftSheetProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  const navigation = useRootNavigation();
  const sheet = useSheet({ isInitiallyVisible: true });
  const deletion = useWrite(deleteDraft, { isErrorInline: true });

  return (
    <ConfirmationSheet
      controller={sheet}
      icon={History}
      tone="accent"
      title={t('app.drafts.title')}
      message={t('app.drafts.message')}
      cancelLabel={t('app.drafts.later')}
      onCancelled={onAnswered}
      actions={[
        {
          label: t('app.drafts.continue'),
          variant: 'primary',
          onPress: () => {
            openDraftForm(navigation, draft.target);
            onAnswered();
          },
        },
        {
          label: t('app.drafts.discard'),
          variant: 'danger',
          onPress: () => {
            deletion.mutate(draft.target.recordId, {
              onSuccess: onAnswered,
              onError: sheet.open,
            });
          },
        },
      ]}
    >
      <Card>
        <AppText weight="semibold" numberOfLines={2}>
          {draft.title || t('app.drafts.untitled')}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {`${t(KIND_KEYS[draft.target.kind])} · ${formatTimestamp(draft.updatedAt)}`}
        </AppText>
      </Card>
      {deletion.isError && (
        <InlineMessage kind="banner" message={t('common.saveError')} />
      )}
    </ConfirmationSheet>
  );
}
