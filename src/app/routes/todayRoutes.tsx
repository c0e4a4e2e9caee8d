import { MoreActionsScreen } from '@/src/screens/today/MoreActionsScreen';
import { WeekGuideScreen } from '@/src/screens/weekGuide/WeekGuideScreen';
import { RootStack, SHEET_OPTIONS } from './RootStack';

export const todayRoutes = (
  <>
    {/* From iOS 26 a swipe anywhere goes back by default. Here it turns the page. */}
    <RootStack.Screen
      name="WeekGuide"
      component={WeekGuideScreen}
      options={{ fullScreenGestureEnabled: false }}
    />
    <RootStack.Screen name="MoreActions" component={MoreActionsScreen} options={SHEET_OPTIONS} />
  </>
);
