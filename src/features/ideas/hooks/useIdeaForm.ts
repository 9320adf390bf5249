import { useTranslation } from 'react-i18next';
import { toEmailInput } from '../../../shared/domain/emailAddresses';
import type { Idea, IdeaKind } from '../../../shared/domain/entities';
import {
  useFormSource,
  useRecordForm,
  type FormSource,
} from '../../../shared/forms';
import { useDateFormatter } from '../../../shared/i18n';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { useToday } from '../../../shared/services';
import { saveIdea } from '../application/saveIdea';
import { IDEA_SCHEMAS, type IdeaValues } from '../domain/ideaSchema';
import type { EditorParams } from './useOpenIdeaEditor';

export type IdeaFormSource = FormSource<{
  record: Idea | null;
  initialCategoryId: string | null;
}>;

export function useIdeaFormSource(params: EditorParams) {
  return useFormSource(params.recordId, async (repository, recordId) => {
    const record = await repository.ideas.findById(recordId);
    return { record, initialCategoryId: (record ?? params).categoryId ?? null };
  });
}

/** The form of both editors. A successful save shows the idea's detail screen. */
export function useIdeaForm(
  kind: IdeaKind,
  { recordId, record, initialCategoryId, draftValues }: IdeaFormSource,
) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const navigation = useRootNavigation();

  return useRecordForm<IdeaValues, Idea>({
    target: { kind, recordId },
    schema: IDEA_SCHEMAS[kind],
    initialValues: {
      title: record?.title ?? '',
      body: record?.body ?? '',
      sketch: record?.sketch ?? null,
      categoryId: initialCategoryId,
      emails: toEmailInput(record?.responsibleEmails),
    },
    draftValues,
    save: (context, { title, emails, ...values }) =>
      saveIdea(context, {
        ...values,
        id: recordId,
        kind,
        // Only the sketch schema admits a blank title.
        title: title || t('sketch.defaultTitle', { date: formatDate(today) }),
        responsibleEmails: emails.addresses,
      }),
    onSaved: idea => {
      // With no detail screen below the editor, popTo replaces the editor.
      navigation.popTo('IdeaDetail', { ideaId: idea.id });
    },
  });
}
