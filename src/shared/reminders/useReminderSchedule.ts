import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { APPOINTMENTS_KEY } from '@/src/shared/appointments/useAppointmentRecords';
import { useStorageQuery } from '@/src/shared/database/useStorage';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { useResumeEffect } from '@/src/shared/hooks/useResumeEffect';
import { findCurrentPregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import { usePregnancies } from '@/src/shared/pregnancy/usePregnancy';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { useServices } from '@/src/shared/services/useServices';
import { useLanguage } from '@/src/shared/settings/useLanguage';
import { useSettings } from '@/src/shared/settings/useSettings';
import { planReminders, type ReminderInput } from './planReminders';
import { scheduleReminders } from './reminderNotifications';

/** Each appointment has up to two reminders, and placing each in the time zone has a cost. */
const MAX_APPOINTMENT_COUNT = 20;

function selectComingAppointments(
  database: SqlConnection,
  pregnancyId: string | null,
  today: IsoDate,
): Promise<ReminderInput['appointments']> {
  return database.selectRows(
    'SELECT DISTINCT date, time FROM clinic_appointment WHERE pregnancyId = ? AND date >= ? ORDER BY date, time LIMIT ?',
    [pregnancyId, today, MAX_APPOINTMENT_COUNT],
  );
}

/** Applies `planReminders` at launch, on resume and whenever one of its inputs changes. Before Setup the plan is empty. */
export function useReminderSchedule(): void {
  const { clock, notifications } = useServices();
  const { enabledReminders, lastBackupAt } = useSettings();
  const { today, timeZone, uses24HourClock } = useLocalClock();
  const language = useLanguage();
  const pregnancy = findCurrentPregnancy(usePregnancies().data ?? []);
  const pregnancyId = pregnancy?.id ?? null;
  const { data: appointments } = useStorageQuery({
    queryKey: [...APPOINTMENTS_KEY, 'reminders', today, pregnancyId],
    selectData: (database) => selectComingAppointments(database, pregnancyId, today),
  });

  const { mutate: applySchedule } = useMutation({
    // Mutations of one scope run one after another.
    scope: { id: 'reminders' },
    async mutationFn() {
      if (!appointments) return;
      const input = {
        enabledTypes: enabledReminders ?? [],
        appointments,
        lastBackupAt,
        now: clock.getNow(),
        timeZone,
      };
      await scheduleReminders(
        notifications,
        pregnancy ? planReminders({ ...input, pregnancy }) : [],
        uses24HourClock,
      );
    },
  });

  useEffect(
    () => applySchedule(),
    [
      applySchedule,
      enabledReminders,
      pregnancy,
      appointments,
      lastBackupAt,
      timeZone,
      uses24HourClock,
      language,
    ],
  );
  useResumeEffect(() => applySchedule());
}
