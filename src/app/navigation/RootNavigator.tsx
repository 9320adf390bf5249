import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { RootStackParamList } from '../../shared/navigation/routes';
import { ToastHost, useTheme } from '../../shared/ui';
import { StackNavigator } from './StackNavigator';

const ROUTES_WITH_BOTTOM_CONTROLS: readonly (keyof RootStackParamList)[] = [
  'Tabs',
  'IdeaDetail',
  'ProjectDetail',
];

// One element for all renders, so that a change of route does not render the stack again.
const STACK_NAVIGATOR = <StackNavigator />;

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
}

export function RootNavigator() {
  const [hasBottomControls, setHasBottomControls] = useState(true);
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      onStateChange={state => {
        const routeName = state?.routes[state.index]?.name;
        setHasBottomControls(
          ROUTES_WITH_BOTTOM_CONTROLS.some(name => name === routeName),
        );
      }}
    >
      {STACK_NAVIGATOR}
      <ToastHost isRaised={hasBottomControls} />
    </NavigationContainer>
  );
}
