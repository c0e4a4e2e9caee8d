import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CalendarScreen } from '@/src/screens/CalendarScreen';
import { useDraftRecovery } from '@/src/screens/diary/useDraftRecovery';
import { DiaryScreen } from '@/src/screens/DiaryScreen';
import { TodayScreen } from '@/src/screens/TodayScreen';
import { WeightsScreen } from '@/src/screens/WeightsScreen';
import type { TabParams } from '@/src/shared/navigation/routeParams';
import { TabBar } from './TabBar';
import { TabDataLoader } from './TabDataLoader';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  useDraftRecovery();
  return (
    <>
      <TabDataLoader />
      <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="Calendar" component={CalendarScreen} />
        <Tabs.Screen name="Diary" component={DiaryScreen} />
        <Tabs.Screen name="Weights" component={WeightsScreen} />
      </Tabs.Navigator>
    </>
  );
}
