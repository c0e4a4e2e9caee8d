import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { ListRow } from '@/src/components/lists/ListRow';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import type { ClinicAppointment } from '@/src/shared/appointments/appointmentRecord';
import { formatAppointmentWithTime } from '@/src/shared/appointments/appointmentText';
import type { ReturnVisit } from '@/src/shared/appointments/returnVisits';
import { isDateInRange } from '@/src/shared/dates/calendarDate';
import { formatShortDate, formatWeekCount } from '@/src/shared/dates/dateText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { joinDetails, joinLabels } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { getAppointmentDateRange } from '@/src/shared/pregnancy/gestation';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface ReturnVisitRowProps {
  visit: ReturnVisit;
}

/** Pressing it starts an appointment on its date, after a question if one is booked on or near it. */
export function ReturnVisitRow({
  visit: { weekCount, date, appointments },
}: ReturnVisitRowProps): ReactElement {
  const navigation = useRootNavigation();
  const { colors } = useTheme();
  const pregnancy = usePregnancy();
  const { isCountdownVisible, areAppointmentsVisible } = usePregnancyPolicy();
  const { uses24HourClock } = useLocalClock();
  const interval = formatWeekCount(weekCount);
  const weekLabel = isCountdownVisible ? formatWeekLabel(pregnancy, date) : '';
  const dateText = formatShortDate(date);
  const isBookable = isDateInRange(date, getAppointmentDateRange(pregnancy.dueDate));
  const [firstAppointment] = appointments;

  function formatBooking(appointment: ClinicAppointment): string {
    const details = joinDetails(
      formatShortDate(appointment.date),
      areAppointmentsVisible && formatAppointmentWithTime(appointment, uses24HourClock),
    );
    return t`Booked: ${details}`;
  }

  async function openEditor(): Promise<void> {
    if (!firstAppointment) return navigation.navigate('AppointmentEditor', { date });
    const choice = await showDialog({
      title: t`You have booked that week`,
      message: appointments.map(formatBooking).join('\n'),
      actions: [
        appointments.length === 1
          ? { label: t`Open it`, value: 'open' }
          : { label: t`All appointments`, value: 'list' },
        { label: t`Add another`, value: 'add', variant: 'secondary' },
      ],
    });
    if (choice === 'open') navigation.navigate('AppointmentEditor', { appointmentId: firstAppointment.id });
    if (choice === 'list') navigation.navigate('Appointments');
    if (choice === 'add') navigation.navigate('AppointmentEditor', { date });
  }

  return (
    <PressableView
      aria-label={
        firstAppointment
          ? joinLabels(interval, ...appointments.map(formatBooking))
          : t`Add an appointment in ${interval}, ${dateText} ${weekLabel}`
      }
      disabled={!isBookable}
      onPress={() => void openEditor()}
    >
      <ListRow
        title={interval}
        subtitle={dateText}
        trailing={
          <View style={styles.trailing}>
            <AppText variant="label" maxScale={1.4}>
              {weekLabel}
            </AppText>
            {firstAppointment ? (
              <Icon name="calendar-check" color="success" />
            ) : (
              <Icon name="calendar-plus" />
            )}
          </View>
        }
      />
      {appointments.map((appointment) => (
        <View key={appointment.id} style={[styles.booking, { backgroundColor: colors.successTint }]}>
          <AppText variant="captionLabel" color="success">
            {formatBooking(appointment)}
          </AppText>
        </View>
      ))}
    </PressableView>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  booking: {
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.thumbnail,
  },
});
