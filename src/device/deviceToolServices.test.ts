import { openURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { deviceToolServices } from './deviceToolServices';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const { dialer, notifications } = deviceToolServices;

it('dials through a tel: URI', async () => {
  await dialer.dialNumber('+442079460958');

  expect(openURL).toHaveBeenCalledWith('tel:+442079460958');
});

it('has no permission while Android reports notifications as switched off', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'denied' });

  expect(await notifications.hasPermission()).toBe(false);
});

it('creates the channel before it asks for the permission', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    status: Notifications.setNotificationChannelAsync.mock.calls.length > 0 ? 'granted' : 'denied',
  }));

  expect(await notifications.requestPermission()).toBe(true);
});

it('schedules an instant on the channel', async () => {
  const deliverAt = new Date('2025-07-03T19:00Z');

  await notifications.scheduleNotification({ id: 'backup:0', deliverAt, title: 'Title', body: 'Body' });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'backup:0',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date: deliverAt, channelId: 'reminders' },
  });
});

it('clears the scheduled and the delivered notifications', async () => {
  await notifications.clearNotifications();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('returns the id of the tapped notification', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: 'backup:0' } },
  });

  expect(notifications.getTappedId()).toBe('backup:0');
});
