import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { ProjectStatus } from '../../../../shared/domain/entities';
import { Button, EmptyState, Illustration } from '../../../../shared/ui';

const CONTENTS = {
  all: {
    icon: Layers,
    titleKey: 'projects.empty.allTitle',
    messageKey: 'projects.empty.activeMessage',
  },
  active: {
    icon: Layers,
    titleKey: 'projects.empty.activeTitle',
    messageKey: 'projects.empty.activeMessage',
  },
  done: {
    icon: CircleCheck,
    titleKey: 'projects.empty.doneTitle',
    messageKey: 'projects.empty.doneMessage',
  },
  archived: {
    icon: Archive,
    titleKey: 'projects.empty.archivedTitle',
    messageKey: 'projects.empty.archivedMessage',
  },
} as const;

interface ProjectsEmptyStateProps {
  status: ProjectStatus;
  hasAnyProject: boolean;
  onCreate: () => void;
  onShowActive: () => void;
}

export function ProjectsEmptyState({
  status,
  hasAnyProject,
  onCreate,
  onShowActive,
}: ProjectsEmptyStateProps) {
  const { t } = useTranslation();
  const isActive = status === 'active';
  const { icon, titleKey, messageKey } =
    CONTENTS[isActive && !hasAnyProject ? 'all' : status];
  return (
    <EmptyState
      illustration={<Illustration icon={icon} />}
      title={t(titleKey)}
      message={t(messageKey)}
    >
      {isActive ? (
        <Button icon={Plus} label={t('projects.new')} onPress={onCreate} />
      ) : (
        <Button
          variant="secondaryAccent"
          label={t('projects.empty.showActive')}
          onPress={onShowActive}
        />
      )}
    </EmptyState>
  );
}
