import { msg, t } from '@lingui/core/macro';
import { useCrashReporter } from '@/src/shared/crashReporting/useCrashReporter';
import type { PhotoSource, PickedPhoto, SystemSettings } from '@/src/shared/services/photoServices';
import { useServices } from '@/src/shared/services/useServices';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { showToast } from '@/src/shared/stores/toastStore';
import { formatPickerFailure } from './photoImportText';

const PERMISSION_TEXTS = {
  camera: {
    title: msg`Camera access is off`,
    message: msg`To take a photo, allow Tenmoon to use the camera in your phone’s settings. Everything else works without it.`,
  },
  library: {
    title: msg`Photo access is off`,
    message: msg`To choose photos, allow Tenmoon to use your photos in your phone’s settings. Everything else works without it.`,
  },
};

async function explainDeniedPermission(source: PhotoSource, systemSettings: SystemSettings): Promise<void> {
  const { title, message } = PERMISSION_TEXTS[source];
  const choice = await showDialog({
    title: t(title),
    message: t(message),
    actions: [{ label: t`Open settings`, value: 'settings' }],
    cancelLabel: t`Not now`,
  });
  if (choice === null) return;
  await systemSettings
    .openSettings()
    .catch(() => showToast(t`Open your phone’s settings and choose Tenmoon.`));
}

/** Returns a function that opens the picker. It explains a denial or a failure itself, and then returns no photos. */
export function usePhotoPicker(): (source: PhotoSource, selectionLimit: number) => Promise<PickedPhoto[]> {
  const { photoPicker, systemSettings } = useServices();
  const { reportUnexpectedError } = useCrashReporter();

  return async (source, selectionLimit) => {
    const result = await photoPicker.pickPhotos(source, selectionLimit).catch((error: unknown) => {
      reportUnexpectedError(error);
      showToast(formatPickerFailure(source, error));
    });
    if (result?.status === 'denied') void explainDeniedPermission(source, systemSettings);
    return result?.status === 'picked' ? result.photos : [];
  };
}
