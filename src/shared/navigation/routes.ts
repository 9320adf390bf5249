import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Ideas: undefined;
  Projects: undefined;
  Settings: undefined;
};

/** Without `recordId`, a form creates a record. With it, the form opens that record or its draft. */
interface FormParams {
  recordId?: string;
}

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  IdeaDetail: { ideaId: string };
  NoteEditor: FormParams & { categoryId?: string };
  SketchEditor: FormParams & { categoryId?: string };
  /** `recordId` opens the category sheet on arrival. */
  Categories: FormParams | undefined;
  ProjectDetail: { projectId: string };
  /** `ideaId` makes it the conversion form. */
  ProjectForm: FormParams & { ideaId?: string };
  OriginSnapshot: { projectId: string };
  MilestoneForm: FormParams & { projectId: string };
  TaskForm: FormParams & { projectId: string };
  ReorderPlan: { projectId: string };
  Gantt: { projectId: string };
  Backup: undefined;
  Restore: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}
