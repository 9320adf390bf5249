import type { PropsWithChildren } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { LocaleProvider } from '../shared/i18n';
import type { Services } from '../shared/ports/services';
import {
  ServicesContext,
  SettingsProvider,
  TodayProvider,
} from '../shared/services';
import { ThemeProvider, useTheme } from '../shared/ui';
import { RootNavigator } from './navigation/RootNavigator';
import { DatabaseProvider } from './startup/DatabaseProvider';
import { RenderErrorBoundary } from './startup/RenderErrorBoundary';

function RootView({ children }: PropsWithChildren) {
  const { colors, isDark } = useTheme();
  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {children}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ThemeProvider>
        <RootView>
          <SettingsProvider>
            <TodayProvider>
              <LocaleProvider>
                <DatabaseProvider>
                  <RenderErrorBoundary>
                    <RootNavigator />
                  </RenderErrorBoundary>
                </DatabaseProvider>
              </LocaleProvider>
            </TodayProvider>
          </SettingsProvider>
        </RootView>
      </ThemeProvider>
    </ServicesContext>
  );
}
