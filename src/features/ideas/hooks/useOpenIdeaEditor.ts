import type { IdeaKind } from '../../../shared/domain/entities';
import {
  useRootNavigation,
  type RootStackParamList,
} from '../../../shared/navigation/routes';

const EDITOR_ROUTES = { note: 'NoteEditor', sketch: 'SketchEditor' } as const;

export type EditorParams = RootStackParamList[(typeof EDITOR_ROUTES)[IdeaKind]];

/** Returns the function that opens the editor for `kind`. */
export function useOpenIdeaEditor() {
  const navigation = useRootNavigation();
  return (kind: IdeaKind, params: EditorParams) => {
    navigation.navigate(EDITOR_ROUTES[kind], params);
  };
}
