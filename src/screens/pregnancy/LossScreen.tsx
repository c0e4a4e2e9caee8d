import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { IntroCard } from '@/src/components/cards/IntroCard';
import { CheckRow } from '@/src/components/fields/CheckRow';
import { DateField } from '@/src/components/fields/DateField';
import { SaveError } from '@/src/components/fields/SaveError';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { DividedList } from '@/src/components/layout/DividedList';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { AppText } from '@/src/components/text/AppText';
import { formatAppointmentWithTime } from '@/src/shared/appointments/appointmentText';
import { useAppointmentRecords } from '@/src/shared/appointments/useAppointmentRecords';
import { getDefaultDate } from '@/src/shared/dates/calendarDate';
import { formatRangeRequest, formatShortDate } from '@/src/shared/dates/dateText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { useSaveLoss } from '@/src/shared/outcome/useOutcome';
import { getLossDateRange } from '@/src/shared/pregnancy/gestation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';

export function LossScreen({ navigation }: RootScreenProps<'Loss'>): ReactElement {
  const { today, uses24HourClock } = useLocalClock();
  const range = getLossDateRange(usePregnancy().dueDate, today);
  const [endDate, setEndDate] = useState(getDefaultDate(today, range));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [deletedAppointmentIds, setDeletedAppointmentIds] = useState<string[]>([]);
  const appointments = useAppointmentRecords().data?.filter(({ date }) => date > today) ?? [];
  const saveMutation = useSaveLoss();

  function saveLoss(): void {
    setIsSubmitted(true);
    if (endDate === null) return;
    saveMutation.mutate(
      { endDate, deletedAppointmentIds },
      { onSuccess: () => navigation.popTo('Tabs', { screen: 'Today' }) },
    );
  }

  function setKept(appointmentId: string, isKept: boolean): void {
    const otherIds = deletedAppointmentIds.filter((id) => id !== appointmentId);
    setDeletedAppointmentIds(isKept ? otherIds : [...otherIds, appointmentId]);
  }

  return (
    <>
      <ScreenHeader title={t`End this pregnancy`} exit="back" />
      <ScrollContent>
        <IntroCard
          illustration={<IconMedallion icon="moon-waning-crescent" />}
          title={t`No need to say why`}
          message={t`Tenmoon will stop counting and put away the weekly updates. Everything you wrote and every photo stays, for whenever you want it. You can undo this in Settings.`}
        />
        <Card>
          <DateField
            label={t`Last day to count`}
            value={endDate}
            onChange={setEndDate}
            range={range}
            error={isSubmitted && endDate === null ? formatRangeRequest(range) : undefined}
          />
        </Card>
        {appointments.length > 0 && (
          <Card style={styles.appointments}>
            <AppText role="heading" variant="heading">{t`Appointments still to come`}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t`The checked ones stay. Removing one here doesn’t tell your clinic.`}
            </AppText>
            <DividedList>
              {appointments.map((appointment) => (
                <CheckRow
                  key={appointment.id}
                  title={formatAppointmentWithTime(appointment, uses24HourClock)}
                  subtitle={joinDetails(
                    formatShortDate(appointment.date),
                    deletedAppointmentIds.includes(appointment.id) && t`will be removed`,
                  )}
                  isChecked={!deletedAppointmentIds.includes(appointment.id)}
                  onChange={(isKept) => setKept(appointment.id, isKept)}
                />
              ))}
            </DividedList>
            {deletedAppointmentIds.length < appointments.length && (
              <Button
                label={t`Remove them all`}
                variant="text"
                onPress={() => setDeletedAppointmentIds(appointments.map(({ id }) => id))}
              />
            )}
          </Card>
        )}
        <SaveError error={saveMutation.error} />
        <Button label={t`Stop counting`} isBusy={saveMutation.isPending} onPress={saveLoss} />
        <Button label={t`Not now`} variant="text" onPress={() => navigation.goBack()} />
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  appointments: { gap: SPACING.xs, paddingBottom: SPACING.xs },
});
