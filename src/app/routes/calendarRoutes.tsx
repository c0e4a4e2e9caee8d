import { CountingGuideScreen } from '@/src/screens/calendar/CountingGuideScreen';
import { DayScreen } from '@/src/screens/calendar/DayScreen';
import { AppointmentEditorScreen } from '@/src/screens/clinic/AppointmentEditorScreen';
import { AppointmentsScreen } from '@/src/screens/clinic/AppointmentsScreen';
import { ClinicVisitScreen } from '@/src/screens/clinic/ClinicVisitScreen';
import { RootStack, SHEET_OPTIONS } from './RootStack';

export const calendarRoutes = (
  <>
    <RootStack.Screen name="Day" component={DayScreen} options={SHEET_OPTIONS} />
    <RootStack.Screen name="CountingGuide" component={CountingGuideScreen} />
    <RootStack.Screen name="ClinicVisit" component={ClinicVisitScreen} />
    <RootStack.Screen name="Appointments" component={AppointmentsScreen} />
    <RootStack.Screen name="AppointmentEditor" component={AppointmentEditorScreen} />
  </>
);
