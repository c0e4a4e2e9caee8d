import type { Dialer, LocalNotification, Notifications } from '@/src/shared/services/toolServices';

interface FakeDialer extends Dialer {
  dialedNumbers: string[];
  canCall: boolean;
}

interface FakeNotifications extends Notifications {
  permission: 'undetermined' | 'granted' | 'denied';
  scheduled: LocalNotification[];
  simulateTap(id: string): void;
}

export interface FakeToolServices {
  dialer: FakeDialer;
  notifications: FakeNotifications;
}

function createFakeDialer(): FakeDialer {
  const dialer: FakeDialer = {
    dialedNumbers: [],
    canCall: true,
    async dialNumber(phoneNumber) {
      if (!dialer.canCall) throw new Error(`Unable to open URL: tel:${phoneNumber}`);
      dialer.dialedNumbers.push(phoneNumber);
    },
  };
  return dialer;
}

function createFakeNotifications(): FakeNotifications {
  const tapListeners = new Set<() => void>();
  let tappedId: string | null = null;
  const notifications: FakeNotifications = {
    permission: 'undetermined',
    scheduled: [],
    hasPermission: async () => notifications.permission === 'granted',
    requestPermission() {
      if (notifications.permission === 'undetermined') notifications.permission = 'granted';
      return notifications.hasPermission();
    },
    async clearNotifications() {
      notifications.scheduled = [];
    },
    async scheduleNotification(notification) {
      notifications.scheduled.push(notification);
    },
    getTappedId: () => tappedId,
    clearTappedId() {
      tappedId = null;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    simulateTap(id) {
      tappedId = id;
      for (const listener of tapListeners) listener();
    },
  };
  return notifications;
}

export function createFakeToolServices(): FakeToolServices {
  return { dialer: createFakeDialer(), notifications: createFakeNotifications() };
}
