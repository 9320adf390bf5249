import { useTranslation } from 'react-i18next';
import {
  PROJECT_STATUSES,
  type ProjectStatus,
} from '../../../shared/domain/entities';
import { SegmentedControl } from '../../../shared/ui';
import { STATUS_LABEL_KEYS } from '../domain/statusLabels';

interface StatusControlProps {
  value: ProjectStatus;
  onChange: (status: ProjectStatus) => void;
}

export function StatusControl(controlProps: StatusControlProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...controlProps}
      label={t('projects.status.label')}
      options={PROJECT_STATUSES.map(status => ({
        value: status,
        label: t(STATUS_LABEL_KEYS[status]),
      }))}
    />
  );
}
