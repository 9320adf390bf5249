import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { IncomingBackupListener } from '../../features/backup';
import { IdeasScreen } from '../../features/ideas';
import { ProjectsScreen } from '../../features/projects';
import { SettingsScreen } from '../../features/settings';
import type { TabParamList } from '../../shared/navigation/routes';
import { DraftPrompt } from '../drafts/DraftPrompt';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

/** The bottom of the stack. It stays mounted, so it also hosts the app-wide prompts. */
export function TabNavigator() {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={props => <TabBar {...props} />}
      >
        <Tab.Screen name="Ideas" component={IdeasScreen} />
        <Tab.Screen name="Projects" getComponent={() => ProjectsScreen} />
        <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Tab.Navigator>
      <DraftPrompt />
      <IncomingBackupListener />
    </>
  );
}
