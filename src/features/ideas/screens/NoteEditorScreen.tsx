import { useTranslation } from 'react-i18next';
import { EmailField, FormScreen } from '../../../shared/forms';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { QueryFallbackScreen } from '../../../shared/ui';
import { CategoryField } from '../../categories';
import { NoteFields } from '../components/NoteFields';
import {
  useIdeaForm,
  useIdeaFormSource,
  type IdeaFormSource,
} from '../hooks/useIdeaForm';

function NoteEditor({ source }: { source: IdeaFormSource }) {
  const { t } = useTranslation();
  const form = useIdeaForm('note', source);
  const isNew = source.record === null;
  return (
    <FormScreen
      form={form}
      title={isNew ? t('ideas.newNote') : t('ideas.editor.editNote')}
    >
      <NoteFields shouldFocusTitle={isNew} />
      <CategoryField />
      <EmailField />
    </FormScreen>
  );
}

export function NoteEditorScreen({ route }: RootScreenProps<'NoteEditor'>) {
  const query = useIdeaFormSource(route.params);
  return query.data ? (
    <NoteEditor source={query.data} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
}
