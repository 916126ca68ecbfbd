import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/common/CrashBoundary';
import { ToastHost } from './components/common/ToastHost';
import { AppContext } from './context/AppContext';
import { useStartup } from './hooks/useStartup';
import { createTranslator } from './i18n';
import { languageFor } from './lib/settings';
import { RootStack } from './navigation/RootStack';
import type { Ports } from './ports';
import { LaunchScreen } from './screens/LaunchScreen';
import { TroubleScreen } from './screens/TroubleScreen';
import { layout, useTheme } from './styles/theme';

// Most queries read the device, so none may wait for a connection. Retrying is the user's call.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });

const showCrash = (restart: () => void) => <TroubleScreen trouble="crash" onRetry={restart} />;

export function App({ ports }: { ports: Ports }) {
  const [translator] = useState(() => createTranslator(languageFor(ports.device.languageTag)));
  const [queryClient] = useState(createQueryClient);
  const { app, failure, retry } = useStartup(ports, translator);
  const { isDark } = useTheme();

  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        <I18nextProvider i18n={translator}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <CrashBoundary fallback={showCrash}>
            {app ? (
              <AppContext value={app}>
                <QueryClientProvider client={queryClient}>
                  <ToastHost>
                    <RootStack />
                  </ToastHost>
                </QueryClientProvider>
              </AppContext>
            ) : failure ? (
              <TroubleScreen
                trouble={failure === 'newerDatabase' ? 'newerData' : 'unreadableData'}
                onRetry={retry}
              />
            ) : (
              <LaunchScreen />
            )}
          </CrashBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
