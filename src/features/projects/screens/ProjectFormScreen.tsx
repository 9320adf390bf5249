import { useTranslation } from 'react-i18next';
import {
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../../shared/domain/limits';
import { DateRangeField, EmailField, FormScreen } from '../../../shared/forms';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { AppText, QueryFallbackScreen } from '../../../shared/ui';
import { StatusField } from '../components/forms/StatusField';
import { TitleAndTextFields } from '../components/forms/TitleAndTextFields';
import {
  useProjectForm,
  useProjectFormSource,
  type ProjectFormSource,
} from '../hooks/useProjectForm';

function ProjectForm({ source }: { source: ProjectFormSource }) {
  const { t } = useTranslation();
  const form = useProjectForm(source);
  const isConversion = source.idea !== null;
  const title = source.record ? t('projects.form.edit') : t('projects.new');

  return (
    <FormScreen
      form={form}
      title={isConversion ? t('projects.form.convertTitle') : title}
      saveLabel={isConversion ? t('projects.form.convert') : undefined}
    >
      {isConversion && (
        <AppText variant="secondary" color="textMuted">
          {t('projects.form.convertHint')}
        </AppText>
      )}
      <TitleAndTextFields
        maxTitleLength={MAX_TITLE_LENGTH}
        shouldFocusTitle={source.record === null && !isConversion}
        textField={{
          name: 'description',
          label: t('projects.form.description'),
          maxLength: MAX_BODY_LENGTH,
        }}
      />
      <DateRangeField />
      {!isConversion && <StatusField />}
      <EmailField />
    </FormScreen>
  );
}

export function ProjectFormScreen({ route }: RootScreenProps<'ProjectForm'>) {
  const query = useProjectFormSource(route.params);
  return query.data ? (
    <ProjectForm source={query.data} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
}
