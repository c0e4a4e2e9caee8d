import { PrePregnancyScreen } from '@/src/screens/PrePregnancyScreen';
import { UnitsScreen } from '@/src/screens/UnitsScreen';
import { WeightEditorScreen } from '@/src/screens/WeightEditorScreen';
import { RootStack, SHEET_OPTIONS } from './RootStack';

export const weightRoutes = (
  <>
    <RootStack.Screen name="WeightEditor" component={WeightEditorScreen} />
    <RootStack.Screen name="PrePregnancy" component={PrePregnancyScreen} />
    <RootStack.Screen name="Units" component={UnitsScreen} options={SHEET_OPTIONS} />
  </>
);
