import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { activateLanguage } from '@/src/shared/i18n/activateLanguage';
import { ServicesContext, type AppServices } from '@/src/shared/services/AppServices';
import { FONT_ASSETS } from '@/src/shared/theme/typography';
import { CrashReportingProvider } from './CrashReportingProvider';
import { createQueryClient } from './createQueryClient';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { SettingsProvider } from './SettingsProvider';
import { StorageGate } from './StorageGate';
import { ThemeProvider } from './ThemeProvider';
import { TodayProvider } from './TodayProvider';

activateLanguage();

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <CrashReportingProvider>
                  <StorageGate>
                    <ErrorBoundary>
                      <TodayProvider>
                        <SettingsProvider>
                          <RootNavigator />
                        </SettingsProvider>
                      </TodayProvider>
                    </ErrorBoundary>
                  </StorageGate>
                </CrashReportingProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
