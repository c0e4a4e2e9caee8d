import { useLaunchCleanup } from '@/src/shared/recovery/useLaunchCleanup';
import { useReminderSchedule } from '@/src/shared/reminders/useReminderSchedule';

/** A component of its own, so that the state of its queries renders no navigator again. */
export function BackgroundTasks(): null {
  useLaunchCleanup();
  useReminderSchedule();
  return null;
}
