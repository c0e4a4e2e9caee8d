import { ClinicContactScreen } from '@/src/screens/care/ClinicContactScreen';
import { WhenToCallScreen } from '@/src/screens/care/WhenToCallScreen';
import { ContractionEditorScreen } from '@/src/screens/contractions/ContractionEditorScreen';
import { ContractionHistoryScreen } from '@/src/screens/contractions/ContractionHistoryScreen';
import { ContractionsScreen } from '@/src/screens/contractions/ContractionsScreen';
import { WaterBreakScreen } from '@/src/screens/contractions/WaterBreakScreen';
import { BagItemEditorScreen } from '@/src/screens/hospitalBag/BagItemEditorScreen';
import { HospitalBagScreen } from '@/src/screens/hospitalBag/HospitalBagScreen';
import { MovementHistoryScreen } from '@/src/screens/movements/MovementHistoryScreen';
import { MovementsScreen } from '@/src/screens/movements/MovementsScreen';
import { RemindersScreen } from '@/src/screens/reminders/RemindersScreen';
import { RootStack } from './RootStack';

export const toolRoutes = (
  <>
    <RootStack.Screen name="WhenToCall" component={WhenToCallScreen} />
    <RootStack.Screen name="ClinicContact" component={ClinicContactScreen} />
    <RootStack.Screen name="Reminders" component={RemindersScreen} />
  </>
);

/** These assume a baby, so they do not exist after a loss. */
export const babyToolRoutes = (
  <>
    <RootStack.Screen name="Contractions" component={ContractionsScreen} />
    <RootStack.Screen name="ContractionHistory" component={ContractionHistoryScreen} />
    <RootStack.Screen name="ContractionEditor" component={ContractionEditorScreen} />
    <RootStack.Screen name="WaterBreak" component={WaterBreakScreen} />
    <RootStack.Screen name="Movements" component={MovementsScreen} />
    <RootStack.Screen name="MovementHistory" component={MovementHistoryScreen} />
    <RootStack.Screen name="HospitalBag" component={HospitalBagScreen} />
    <RootStack.Screen name="BagItemEditor" component={BagItemEditorScreen} />
  </>
);
