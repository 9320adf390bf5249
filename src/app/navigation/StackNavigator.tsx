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

/** With Metro's inline requires, `getComponent` loads a screen's modules on its first visit. */
export function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="IdeaDetail" getComponent={() => IdeaDetailScreen} />
      <Stack.Screen name="NoteEditor" getComponent={() => NoteEditorScreen} />
      <Stack.Screen
        name="SketchEditor"
        getComponent={() => SketchEditorScreen}
        options={DRAG_SCREEN_OPTIONS}
      />
      <Stack.Screen name="Categories" getComponent={() => CategoriesScreen} />
      <Stack.Screen
        name="ProjectDetail"
        getComponent={() => ProjectDetailScreen}
      />
      <Stack.Screen name="ProjectForm" getComponent={() => ProjectFormScreen} />
      <Stack.Screen
        name="OriginSnapshot"
        getComponent={() => OriginSnapshotScreen}
      />
      <Stack.Screen
        name="MilestoneForm"
        getComponent={() => MilestoneFormScreen}
      />
      <Stack.Screen name="TaskForm" getComponent={() => TaskFormScreen} />
      <Stack.Screen name="ReorderPlan" getComponent={() => ReorderPlanScreen} />
      <Stack.Screen
        name="Gantt"
        getComponent={() => GanttScreen}
        options={DRAG_SCREEN_OPTIONS}
      />
      <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
      <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
    </Stack.Navigator>
  );
}
