import { BloodPressureEditorScreen } from '@/src/screens/bloodPressure/BloodPressureEditorScreen';
import { BloodPressureScreen } from '@/src/screens/bloodPressure/BloodPressureScreen';
import { ClinicSummaryScreen } from '@/src/screens/clinicSummary/ClinicSummaryScreen';
import { UnitsScreen } from '@/src/screens/settings/UnitsScreen';
import { PrePregnancyScreen } from '@/src/screens/weights/PrePregnancyScreen';
import { WeightEditorScreen } from '@/src/screens/weights/WeightEditorScreen';
import { RootStack, SHEET_OPTIONS } from './RootStack';

export const weightRoutes = (
  <>
    <RootStack.Screen name="WeightEditor" component={WeightEditorScreen} />
    <RootStack.Screen name="PrePregnancy" component={PrePregnancyScreen} />
    <RootStack.Screen name="BloodPressure" component={BloodPressureScreen} />
    <RootStack.Screen name="BloodPressureEditor" component={BloodPressureEditorScreen} />
    <RootStack.Screen name="ClinicSummary" component={ClinicSummaryScreen} />
    <RootStack.Screen name="Units" component={UnitsScreen} options={SHEET_OPTIONS} />
  </>
);
