import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { CheckRow } from '@/src/components/fields/CheckRow';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import { useSaveSettings, useSettings } from '@/src/shared/settings/useSettings';
import { showToast } from '@/src/shared/stores/toastStore';

export function DrawingSettingRow(): ReactElement {
  const { babyDrawingVisible } = useSettings();
  const { mutate: saveSettings } = useSaveSettings();

  function saveVisibility(isVisible: boolean): void {
    saveSettings(
      { babyDrawingVisible: isVisible },
      { onError: (error) => showToast(formatFailure(t`This couldn’t be saved.`, error)) },
    );
  }

  return (
    <CheckRow title={t`Show the baby drawing`} isChecked={babyDrawingVisible} onChange={saveVisibility} />
  );
}
