import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useContext, useRef, type ReactElement } from 'react';
import { babyToolRoutes, toolRoutes } from '@/src/app/routes/toolRoutes';
import { SetupScreen } from '@/src/screens/pregnancy/SetupScreen';
import type { RecoveryDestination } from '@/src/screens/recovery/RecoveryOptions';
import type { RootStackParams } from '@/src/shared/navigation/routeParams';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import { PregnancyContext } from '@/src/shared/pregnancy/usePregnancy';
import { updateToastForNewRoute } from '@/src/shared/stores/toastStore';
import { useTheme } from '@/src/shared/theme/useTheme';
import { backupRoutes, restoreRoutes } from './routes/backupRoutes';
import { calendarRoutes } from './routes/calendarRoutes';
import { diaryRoutes } from './routes/diaryRoutes';
import { pictureRoutes } from './routes/pictureRoutes';
import { pregnancyRoutes } from './routes/pregnancyRoutes';
import { RootStack } from './routes/RootStack';
import { todayRoutes } from './routes/todayRoutes';
import { weightRoutes } from './routes/weightRoutes';
import { ScreenFrame } from './ScreenFrame';
import { TabNavigator } from './TabNavigator';

const INITIAL_STATES = {
  home: undefined,
  // No screen lies beneath it, so one that cannot be rendered does not prevent a restore.
  restore: { routes: [{ name: 'Restore' }] },
  dueDate: { routes: [{ name: 'Tabs' }, { name: 'DueDate' }] },
};

interface RootNavigatorProps {
  destination: RecoveryDestination;
  onReady: () => void;
}

export function RootNavigator({ destination, onReady }: RootNavigatorProps): ReactElement {
  const { colors, isDark } = useTheme();
  const container = useNavigationContainerRef<RootStackParams>();
  const focusedRouteKey = useRef<string>(undefined);
  // Null before Setup. A new id closes every screen of the previous pregnancy.
  const pregnancy = useContext(PregnancyContext);

  function trackFocusedRoute(): void {
    const routeKey = container.getCurrentRoute()?.key;
    if (routeKey !== focusedRouteKey.current) updateToastForNewRoute();
    focusedRouteKey.current = routeKey;
  }

  function finishLaunch(): void {
    trackFocusedRoute();
    hideSplashScreen();
    onReady();
  }

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer
      ref={container}
      theme={navigationTheme}
      initialState={INITIAL_STATES[destination]}
      onReady={finishLaunch}
      onStateChange={trackFocusedRoute}
    >
      <RootStack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <ScreenFrame hasTabBar={route.name === 'Tabs'}>{children}</ScreenFrame>
        )}
      >
        {pregnancy ? (
          <RootStack.Group navigationKey={pregnancy.id}>
            <RootStack.Screen name="Tabs" component={TabNavigator} />
            {todayRoutes}
            {calendarRoutes}
            {pregnancyRoutes}
            {pictureRoutes}
            {toolRoutes}
            {getPregnancyPolicy(pregnancy).isBabyVisible && babyToolRoutes}
            {diaryRoutes}
            {weightRoutes}
            {backupRoutes}
          </RootStack.Group>
        ) : (
          <RootStack.Screen name="Setup" component={SetupScreen} />
        )}
        {restoreRoutes}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
