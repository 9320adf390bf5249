export { IdeaDetailScreen } from './screens/IdeaDetailScreen';
export { IdeasScreen } from './screens/IdeasScreen';
export { NoteEditorScreen } from './screens/NoteEditorScreen';
export { SketchEditorScreen } from './screens/SketchEditorScreen';
