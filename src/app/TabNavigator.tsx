import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CalendarScreen } from '@/src/screens/calendar/CalendarScreen';
import { DiaryScreen } from '@/src/screens/diary/DiaryScreen';
import { useDraftRecovery } from '@/src/screens/diary/useDraftRecovery';
import { TodayScreen } from '@/src/screens/today/TodayScreen';
import { WeightsScreen } from '@/src/screens/weights/WeightsScreen';
import type { TabParams } from '@/src/shared/navigation/routeParams';
import { useReminderTaps } from '@/src/shared/reminders/useReminderTaps';
import { useScreenPrefetch } from './prefetch';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  useDraftRecovery();
  useScreenPrefetch();
  useReminderTaps();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Diary" component={DiaryScreen} />
      <Tabs.Screen name="Weights" component={WeightsScreen} />
    </Tabs.Navigator>
  );
}
