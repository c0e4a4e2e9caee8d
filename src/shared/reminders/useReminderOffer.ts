import { t } from '@lingui/core/macro';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useServices } from '@/src/shared/services/useServices';
import { useSaveSettings, useSettings } from '@/src/shared/settings/useSettings';
import { showSaveFailure } from '@/src/shared/stores/showSaveFailure';
import { showToast } from '@/src/shared/stores/toastStore';
import { useSetReminderEnabled } from './useReminders';

/** Returns a function to call after an appointment is saved. The first call offers reminders. */
export function useReminderOffer(): () => void {
  const { systemSettings } = useServices();
  const { isEarlier } = usePregnancy();
  const { enabledReminders } = useSettings();
  const { mutate: saveSettings } = useSaveSettings();
  const { mutateAsync: setReminderEnabled } = useSetReminderEnabled();

  function showResult(isGranted: boolean): void {
    if (isGranted) return showToast(t`Appointment reminders are on. Settings has more.`);
    showToast(t`Your phone has notifications turned off for Tenmoon.`, {
      action: { label: t`Open settings`, onPress: () => void systemSettings.openSettings() },
    });
  }

  function acceptOffer(): void {
    setReminderEnabled({ type: 'appointment', isEnabled: true }).then(showResult, showSaveFailure);
  }

  return () => {
    if (enabledReminders !== null || isEarlier) return;
    saveSettings({ enabledReminders: [] });
    showToast(t`Would you like a reminder before each appointment?`, {
      action: { label: t`Remind me`, onPress: acceptOffer },
      isForNextScreen: true,
    });
  };
}
