import { AppointmentEditorScreen } from '@/src/screens/AppointmentEditorScreen';
import { AppointmentsScreen } from '@/src/screens/AppointmentsScreen';
import { BirthScreen } from '@/src/screens/BirthScreen';
import { ClinicVisitScreen } from '@/src/screens/ClinicVisitScreen';
import { CountingGuideScreen } from '@/src/screens/CountingGuideScreen';
import { DayScreen } from '@/src/screens/DayScreen';
import { DueDateScreen } from '@/src/screens/DueDateScreen';
import { EndingScreen } from '@/src/screens/EndingScreen';
import { LicensesScreen } from '@/src/screens/LicensesScreen';
import { PrivacyScreen } from '@/src/screens/PrivacyScreen';
import { SettingsScreen } from '@/src/screens/SettingsScreen';
import { SourcesScreen } from '@/src/screens/SourcesScreen';
import { RootStack, SHEET_OPTIONS } from './RootStack';

export const pregnancyRoutes = (
  <>
    <RootStack.Screen name="Day" component={DayScreen} options={SHEET_OPTIONS} />
    <RootStack.Screen name="CountingGuide" component={CountingGuideScreen} />
    <RootStack.Screen name="ClinicVisit" component={ClinicVisitScreen} />
    <RootStack.Screen name="Appointments" component={AppointmentsScreen} />
    <RootStack.Screen name="AppointmentEditor" component={AppointmentEditorScreen} />
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="DueDate" component={DueDateScreen} />
    <RootStack.Screen name="Birth" component={BirthScreen} />
    <RootStack.Screen name="Ending" component={EndingScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
    <RootStack.Screen name="Sources" component={SourcesScreen} />
    <RootStack.Screen name="Licenses" component={LicensesScreen} />
  </>
);
