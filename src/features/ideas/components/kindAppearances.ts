import FileText from 'lucide-react-native/icons/file-text';
import PenLine from 'lucide-react-native/icons/pen-line';

export const KIND_APPEARANCES = {
  note: {
    icon: FileText,
    nameKey: 'ideas.kinds.note',
    hintKey: 'ideas.newIdea.noteHint',
  },
  sketch: {
    icon: PenLine,
    nameKey: 'ideas.kinds.sketch',
    hintKey: 'ideas.newIdea.sketchHint',
  },
} as const;
