import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useStorage } from '@/src/shared/database/useStorage';
import { useResumeEffect } from '@/src/shared/hooks/useResumeEffect';
import { useServices } from '@/src/shared/services/useServices';
import type { ReminderType } from '@/src/shared/settings/settings';
import { selectSettings, upsertSettings } from '@/src/shared/settings/settingsRepository';
import { SETTINGS_KEY } from '@/src/shared/settings/useSettings';

const PERMISSION_KEY = ['notificationPermission'];

/** Undefined while loading. It is read again on resume, since the user may have been to the system settings. */
export function useNotificationPermission(): boolean | undefined {
  const { notifications } = useServices();
  const { data, refetch } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.hasPermission(),
    gcTime: 0,
  });
  useResumeEffect(() => void refetch());
  return data;
}

/** Asks for the permission before it stores a type. Resolves to whether reminders can be shown. */
export function useSetReminderEnabled(): UseMutationResult<
  boolean,
  Error,
  { type: ReminderType; isEnabled: boolean }
> {
  const { notifications } = useServices();
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ type, isEnabled }) {
      const isGranted = await (isEnabled ? notifications.requestPermission() : notifications.hasPermission());
      await storage.runOperation(async (database) => {
        const otherTypes =
          (await selectSettings(database)).enabledReminders?.filter((other) => other !== type) ?? [];
        await upsertSettings(database, { enabledReminders: isEnabled ? [...otherTypes, type] : otherTypes });
      });
      return isGranted;
    },
    onSuccess: () =>
      Promise.all(
        [SETTINGS_KEY, PERMISSION_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
      ),
  });
}
