import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../../shared/forms';
import type { ProjectValues } from '../../domain/formValues';
import { StatusControl } from '../StatusControl';

export function StatusField() {
  const { t } = useTranslation();
  const { field } = useController<ProjectValues, 'status'>({ name: 'status' });
  return (
    <Field label={t('projects.status.label')}>
      <StatusControl value={field.value} onChange={field.onChange} />
    </Field>
  );
}
