import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Tags from 'lucide-react-native/icons/tags';

export const COLLECTION_LABELS = {
  ideas: {
    icon: Lightbulb,
    nameKey: 'backup.collections.ideas',
    recordKey: 'backup.records.idea',
  },
  projects: {
    icon: Layers,
    nameKey: 'backup.collections.projects',
    recordKey: 'backup.records.project',
  },
  milestones: {
    icon: Flag,
    nameKey: 'backup.collections.milestones',
    recordKey: 'backup.records.milestone',
  },
  tasks: {
    icon: SquareCheck,
    nameKey: 'backup.collections.tasks',
    recordKey: 'backup.records.task',
  },
  categories: {
    icon: Tags,
    nameKey: 'backup.collections.categories',
    recordKey: 'backup.records.category',
  },
} as const;
