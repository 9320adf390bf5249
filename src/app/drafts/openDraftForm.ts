import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { DraftTarget } from '../../shared/domain/draft';
import type { RootStackParamList } from '../../shared/navigation/routes';

/** Opens the form of `target`. A milestone or task form opens above its project. */
export function openDraftForm(
  navigation: NativeStackNavigationProp<RootStackParamList>,
  target: DraftTarget,
): void {
  const { recordId } = target;
  switch (target.kind) {
    case 'note':
      navigation.navigate('NoteEditor', { recordId });
      break;
    case 'sketch':
      navigation.navigate('SketchEditor', { recordId });
      break;
    case 'category':
      navigation.navigate('Categories', { recordId });
      break;
    case 'project':
      navigation.navigate('ProjectForm', { recordId, ideaId: target.ideaId });
      break;
    case 'milestone':
    case 'task': {
      const { projectId } = target;
      navigation.navigate('ProjectDetail', { projectId });
      navigation.navigate(
        target.kind === 'task' ? 'TaskForm' : 'MilestoneForm',
        {
          recordId,
          projectId,
        },
      );
    }
  }
}
