import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useRef, type ReactElement } from 'react';
import { SetupScreen } from '@/src/screens/pregnancy/SetupScreen';
import type { RootStackParams } from '@/src/shared/navigation/routeParams';
import { useLaunchCleanup } from '@/src/shared/recovery/useLaunchCleanup';
import { updateToastForNewRoute } from '@/src/shared/stores/toastStore';
import { useTheme } from '@/src/shared/theme/useTheme';
import { backupRoutes, restoreRoutes } from './routes/backupRoutes';
import { diaryRoutes } from './routes/diaryRoutes';
import { pregnancyRoutes } from './routes/pregnancyRoutes';
import { RootStack } from './routes/RootStack';
import { weightRoutes } from './routes/weightRoutes';
import { ScreenFrame } from './ScreenFrame';
import { TabNavigator } from './TabNavigator';

/** No screen lies beneath it, so one that cannot be rendered does not prevent a restore. */
const RESTORE_STATE = { routes: [{ name: 'Restore' }] };

interface RootNavigatorProps {
  hasPregnancy: boolean;
  opensRestore: boolean;
  onReady: () => void;
}

export function RootNavigator({ hasPregnancy, opensRestore, onReady }: RootNavigatorProps): ReactElement {
  const { colors, isDark } = useTheme();
  const container = useNavigationContainerRef<RootStackParams>();
  const focusedRouteKey = useRef<string>(undefined);
  useLaunchCleanup();

  function finishLaunch(): void {
    trackFocusedRoute();
    hideSplashScreen();
    onReady();
  }

  function trackFocusedRoute(): void {
    const routeKey = container.getCurrentRoute()?.key;
    if (routeKey !== focusedRouteKey.current) updateToastForNewRoute();
    focusedRouteKey.current = routeKey;
  }

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer
      ref={container}
      theme={navigationTheme}
      initialState={opensRestore ? RESTORE_STATE : undefined}
      onReady={finishLaunch}
      onStateChange={trackFocusedRoute}
    >
      <RootStack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <ScreenFrame hasTabBar={route.name === 'Tabs'}>{children}</ScreenFrame>
        )}
      >
        {hasPregnancy ? (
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
  );
}
