import { UnitsScreen } from '@/src/screens/settings/UnitsScreen';
import { PrePregnancyScreen } from '@/src/screens/weights/PrePregnancyScreen';
import { WeightEditorScreen } from '@/src/screens/weights/WeightEditorScreen';
import { RootStack, SHEET_OPTIONS } from './RootStack';

export const weightRoutes = (
  <>
    <RootStack.Screen name="WeightEditor" component={WeightEditorScreen} />
    <RootStack.Screen name="PrePregnancy" component={PrePregnancyScreen} />
    <RootStack.Screen name="Units" component={UnitsScreen} options={SHEET_OPTIONS} />
  </>
);
