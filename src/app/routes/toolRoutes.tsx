import { ClinicContactScreen } from '@/src/screens/care/ClinicContactScreen';
import { WhenToCallScreen } from '@/src/screens/care/WhenToCallScreen';
import { BagItemEditorScreen } from '@/src/screens/hospitalBag/BagItemEditorScreen';
import { HospitalBagScreen } from '@/src/screens/hospitalBag/HospitalBagScreen';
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
    <RootStack.Screen name="HospitalBag" component={HospitalBagScreen} />
    <RootStack.Screen name="BagItemEditor" component={BagItemEditorScreen} />
  </>
);
