import { t } from '@lingui/core/macro';
import { formatTime } from '@/src/shared/dates/dateText';
import type { LocalNotification, Notifications } from '@/src/shared/services/toolServices';
import type { Reminder } from './planReminders';

type NotificationText = Pick<LocalNotification, 'title' | 'body'>;

/** A lock screen shows this text, so it holds no title, week number or word about pregnancy. */
function formatReminder(reminder: Reminder, uses24HourClock: boolean): NotificationText {
  switch (reminder.type) {
    case 'appointment': {
      const time = reminder.time && formatTime(reminder.time, uses24HourClock);
      return {
        title: reminder.isOnSameDay ? t`Appointment today` : t`Appointment tomorrow`,
        body: time ? t`It’s at ${time}. Tap for the details.` : t`Tap for the details.`,
      };
    }
    case 'newWeek':
      return { title: t`A new week`, body: t`There is something new to read, and a photo to take.` };
    case 'backup':
      return { title: t`Time for a backup`, body: t`Keep a copy of your diary somewhere safe.` };
  }
}

/** Replaces every scheduled notification with `reminders`. Each id starts with the reminder's type. */
export async function scheduleReminders(
  notifications: Notifications,
  reminders: readonly Reminder[],
  uses24HourClock: boolean,
): Promise<void> {
  await notifications.clearNotifications();
  if (reminders.length === 0 || !(await notifications.hasPermission())) return;
  for (const [index, reminder] of reminders.entries()) {
    await notifications.scheduleNotification({
      id: `${reminder.type}:${index}`,
      deliverAt: reminder.deliverAt,
      ...formatReminder(reminder, uses24HourClock),
    });
  }
}

export function getReminderType(notificationId: string): string | undefined {
  return notificationId.split(':')[0];
}
