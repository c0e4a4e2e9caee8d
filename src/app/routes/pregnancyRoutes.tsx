import { BabiesScreen } from '@/src/screens/pregnancy/BabiesScreen';
import { BirthScreen } from '@/src/screens/pregnancy/BirthScreen';
import { DueDateScreen } from '@/src/screens/pregnancy/DueDateScreen';
import { EarlierPregnanciesScreen } from '@/src/screens/pregnancy/EarlierPregnanciesScreen';
import { LossScreen } from '@/src/screens/pregnancy/LossScreen';
import { NewPregnancyScreen } from '@/src/screens/pregnancy/NewPregnancyScreen';
import { LanguageScreen } from '@/src/screens/settings/LanguageScreen';
import { LicensesScreen } from '@/src/screens/settings/LicensesScreen';
import { PrivacyScreen } from '@/src/screens/settings/PrivacyScreen';
import { RegionScreen } from '@/src/screens/settings/RegionScreen';
import { SettingsScreen } from '@/src/screens/settings/SettingsScreen';
import { SourcesScreen } from '@/src/screens/settings/SourcesScreen';
import { RootStack, SHEET_OPTIONS } from './RootStack';

export const pregnancyRoutes = (
  <>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="Language" component={LanguageScreen} options={SHEET_OPTIONS} />
    <RootStack.Screen name="Region" component={RegionScreen} options={SHEET_OPTIONS} />
    <RootStack.Screen name="DueDate" component={DueDateScreen} />
    <RootStack.Screen name="Birth" component={BirthScreen} />
    <RootStack.Screen name="Babies" component={BabiesScreen} />
    <RootStack.Screen name="NewPregnancy" component={NewPregnancyScreen} />
    <RootStack.Screen name="EarlierPregnancies" component={EarlierPregnanciesScreen} />
    <RootStack.Screen name="Loss" component={LossScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
    <RootStack.Screen name="Sources" component={SourcesScreen} />
    <RootStack.Screen name="Licenses" component={LicensesScreen} />
  </>
);
