import { BellyComparisonScreen } from '@/src/screens/diary/BellyComparisonScreen';
import { RootStack } from './RootStack';

export const pictureRoutes = (
  <>
    <RootStack.Screen name="BellyComparison" component={BellyComparisonScreen} />
  </>
);
