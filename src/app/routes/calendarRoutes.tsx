import { CountingGuideScreen } from '@/src/screens/calendar/CountingGuideScreen';
import { DayScreen } from '@/src/screens/calendar/DayScreen';
import { AppointmentEditorScreen } from '@/src/screens/clinic/AppointmentEditorScreen';
import { AppointmentsScreen } from '@/src/screens/clinic/AppointmentsScreen';
import { ClinicVisitScreen } from '@/src/screens/clinic/ClinicVisitScreen';
import { KeyDatesScreen } from '@/src/screens/keyDates/KeyDatesScreen';
import { SavedDateEditorScreen } from '@/src/screens/keyDates/SavedDateEditorScreen';
import { RootStack, SHEET_OPTIONS } from './RootStack';

export const calendarRoutes = (
  <>
    <RootStack.Screen name="Day" component={DayScreen} options={SHEET_OPTIONS} />
    <RootStack.Screen name="CountingGuide" component={CountingGuideScreen} />
    <RootStack.Screen name="KeyDates" component={KeyDatesScreen} />
    <RootStack.Screen name="SavedDateEditor" component={SavedDateEditorScreen} />
    <RootStack.Screen name="ClinicVisit" component={ClinicVisitScreen} />
    <RootStack.Screen name="Appointments" component={AppointmentsScreen} />
    <RootStack.Screen name="AppointmentEditor" component={AppointmentEditorScreen} />
  </>
);
