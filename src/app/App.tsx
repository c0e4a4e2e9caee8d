import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_ASSETS } from '@/src/components/text/typography';
import { CrashReporterContext } from '@/src/shared/crashReporting/useCrashReporter';
import { StorageContext } from '@/src/shared/database/useStorage';
import { ServicesContext } from '@/src/shared/services/useServices';
import type { AppRuntime } from './createAppRuntime';
import { LaunchGate } from './LaunchGate';
import { LocalClockProvider } from './LocalClockProvider';
import { ThemeProvider } from './ThemeProvider';

interface AppProps {
  runtime: AppRuntime;
}

export function App({ runtime }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={runtime.services}>
      <CrashReporterContext value={runtime.crashReporter}>
        <StorageContext value={runtime.storage}>
          <QueryClientProvider client={runtime.queryClient}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                  <ThemeProvider>
                    <LocalClockProvider>
                      <LaunchGate />
                    </LocalClockProvider>
                  </ThemeProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </QueryClientProvider>
        </StorageContext>
      </CrashReporterContext>
    </ServicesContext>
  );
}
