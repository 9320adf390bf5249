import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BackupScreen, RestoreScreen } from '../../features/backup';
import { CategoriesScreen } from '../../features/categories';
import { GanttScreen } from '../../features/gantt';
import {
  IdeaDetailScreen,
  NoteEditorScreen,
  SketchEditorScreen,
} from '../../features/ideas';
import {
  MilestoneFormScreen,
  OriginSnapshotScreen,
  ProjectDetailScreen,
  ProjectFormScreen,
  ReorderPlanScreen,
  TaskFormScreen,
} from '../../features/projects';
import type { RootStackParamList } from '../../shared/navigation/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS = {
  // Each screen draws its own ScreenHeader.
  headerShown: false,
  // The iOS back menu would bypass the discard question.
  headerBackButtonMenuEnabled: false,
};

// On these screens a drag draws or scrolls, so it must never go back.
const DRAG_SCREEN_OPTIONS = { gestureEnabled: false };

export function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="IdeaDetail" component={IdeaDetailScreen} />
      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
      <Stack.Screen
        name="SketchEditor"
        component={SketchEditorScreen}
        options={DRAG_SCREEN_OPTIONS}
      />
      <Stack.Screen name="Categories" component={CategoriesScreen} />
      <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
      <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
      <Stack.Screen name="OriginSnapshot" component={OriginSnapshotScreen} />
      <Stack.Screen name="MilestoneForm" component={MilestoneFormScreen} />
      <Stack.Screen name="TaskForm" component={TaskFormScreen} />
      <Stack.Screen name="ReorderPlan" component={ReorderPlanScreen} />
      <Stack.Screen
        name="Gantt"
        component={GanttScreen}
        options={DRAG_SCREEN_OPTIONS}
      />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
    </Stack.Navigator>
  );
}
