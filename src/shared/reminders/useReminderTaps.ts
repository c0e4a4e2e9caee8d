import { useEffect, useEffectEvent } from 'react';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { openPregnancy } from '@/src/shared/pregnancy/useOpenedPregnancyId';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { useServices } from '@/src/shared/services/useServices';
import { getReminderType } from './reminderNotifications';
/** Opens the screen of a tapped reminder, on top of whatever is open. */
export function useReminderTaps(): void {
  const { notifications } = useServices();
  const navigation = useRootNavigation();
  const { isEarlier } = usePregnancy();
  const { isCountdownVisible } = usePregnancyPolicy();

  const handleTap = useEffectEvent(() => {
    const notificationId = notifications.getTappedId();
    if (notificationId === null) return;
    // The navigator mounts again for the current pregnancy, and this hook then finds the same tap.
    if (isEarlier) return openPregnancy(null);
    notifications.clearTappedId();
    const type = getReminderType(notificationId);
    if (type === 'appointment') navigation.navigate('Appointments');
    if (type === 'backup') navigation.navigate('FullBackup');
    if (type === 'newWeek' && isCountdownVisible) navigation.navigate('WeekGuide');
  });

  useEffect(() => {
    handleTap();
    return notifications.subscribeToTaps(() => handleTap());
  }, [notifications]);
}
