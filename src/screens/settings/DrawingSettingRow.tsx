import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { CheckRow } from '@/src/components/fields/CheckRow';
import { useSaveSettings, useSettings } from '@/src/shared/settings/useSettings';
import { showSaveFailure } from '@/src/shared/stores/showSaveFailure';

export function DrawingSettingRow(): ReactElement {
  const { babyDrawingVisible } = useSettings();
  const { mutate: saveSettings } = useSaveSettings();

  function saveVisibility(isVisible: boolean): void {
    saveSettings({ babyDrawingVisible: isVisible }, { onError: showSaveFailure });
  }

  return (
    <CheckRow title={t`Show the baby drawing`} isChecked={babyDrawingVisible} onChange={saveVisibility} />
  );
}
