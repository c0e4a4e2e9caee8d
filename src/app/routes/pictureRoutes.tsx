import { BellyComparisonScreen } from '@/src/screens/belly/BellyComparisonScreen';
import { BellyPhotoScreen } from '@/src/screens/belly/BellyPhotoScreen';
import { ShareBirthScreen } from '@/src/screens/sharing/ShareBirthScreen';
import { ShareComparisonScreen } from '@/src/screens/sharing/ShareComparisonScreen';
import { ShareWeekScreen } from '@/src/screens/sharing/ShareWeekScreen';
import { RootStack } from './RootStack';

export const pictureRoutes = (
  <>
    <RootStack.Screen name="BellyPhoto" component={BellyPhotoScreen} />
    <RootStack.Screen name="BellyComparison" component={BellyComparisonScreen} />
    <RootStack.Screen name="ShareWeek" component={ShareWeekScreen} />
    <RootStack.Screen name="ShareComparison" component={ShareComparisonScreen} />
    <RootStack.Screen name="ShareBirth" component={ShareBirthScreen} />
  </>
);
