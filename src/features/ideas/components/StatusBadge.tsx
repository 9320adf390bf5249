import Layers from 'lucide-react-native/icons/layers';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import type { IdeaStatus } from '../../../shared/domain/entities';
import { Badge } from '../../../shared/ui';

export function StatusBadge({ status }: { status: IdeaStatus }) {
  const { t } = useTranslation();
  return status === 'converted' ? (
    <Badge tone="accent" icon={Layers} label={t('ideas.statuses.converted')} />
  ) : (
    <Badge icon={Lightbulb} label={t('ideas.statuses.idea')} />
  );
}
