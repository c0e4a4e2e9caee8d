import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { LaunchScreen } from '@/src/screens/LaunchScreen';
import { SetupScreen } from '@/src/screens/SetupScreen';
import { PregnancyContext, usePregnancyQuery } from '@/src/shared/hooks/usePregnancy';
import { useStorage } from '@/src/shared/hooks/useStorage';
import { useServices } from '@/src/shared/services/AppServices';
import { cleanUpAtLaunch } from '@/src/shared/storage/cleanUpAtLaunch';
import { useTheme } from '@/src/shared/theme/useTheme';
import { backupRoutes, restoreRoutes } from './routes/backupRoutes';
import { diaryRoutes } from './routes/diaryRoutes';
import { pregnancyRoutes } from './routes/pregnancyRoutes';
import { RootStack } from './routes/RootStack';
import { weightRoutes } from './routes/weightRoutes';
import { ScreenFrame } from './ScreenFrame';
import { TabNavigator } from './TabNavigator';

/** Long enough for the first screen to be painted. */
const PHOTO_CLEANUP_DELAY_MS = 100;

export function RootNavigator(): ReactElement {
  const services = useServices();
  const storage = useStorage();
  const { colors, isDark } = useTheme();
  const { data: pregnancy, error, refetch } = usePregnancyQuery();
  if (pregnancy === undefined) return <LaunchScreen error={error} onRetry={() => void refetch()} />;

  function finishLaunch(): void {
    hideSplashScreen();
    void cleanUpAtLaunch(storage, services, PHOTO_CLEANUP_DELAY_MS);
  }

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <PregnancyContext value={pregnancy}>
      <NavigationContainer theme={navigationTheme} onReady={finishLaunch}>
        <RootStack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
        >
          {pregnancy ? (
            <>
              <RootStack.Screen name="Tabs" component={TabNavigator} />
              {pregnancyRoutes}
              {diaryRoutes}
              {weightRoutes}
              {backupRoutes}
            </>
          ) : (
            <RootStack.Screen name="Setup" component={SetupScreen} />
          )}
          {restoreRoutes}
        </RootStack.Navigator>
      </NavigationContainer>
    </PregnancyContext>
  );
}
