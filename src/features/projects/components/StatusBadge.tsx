import { useTranslation } from 'react-i18next';
import type { ProjectStatus } from '../../../shared/domain/entities';
import { Badge, type Tone } from '../../../shared/ui';
import { STATUS_LABEL_KEYS } from '../domain/statusLabels';

const STATUS_TONES: Record<ProjectStatus, Tone> = {
  active: 'success',
  done: 'accent',
  archived: 'neutral',
};

export function StatusBadge({ status }: { status: ProjectStatus }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(STATUS_LABEL_KEYS[status])} tone={STATUS_TONES[status]} />
  );
}
