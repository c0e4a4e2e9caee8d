import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { RowCard } from '@/src/components/cards/RowCard';
import { ListRow } from '@/src/components/lists/ListRow';
import { formatWeightUnit } from '@/src/shared/measures/measureText';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { useLanguage } from '@/src/shared/settings/useLanguage';
import { useRegion } from '@/src/shared/settings/useRegion';
import { useSettings } from '@/src/shared/settings/useSettings';
import { DrawingSettingRow } from './DrawingSettingRow';
import { LANGUAGE_NAMES, REGION_TEXTS } from './localeText';

export function PreferencesSection(): ReactElement {
  const navigation = useRootNavigation();
  const { isCountdownVisible } = usePregnancyPolicy();
  const { weightUnit } = useSettings();
  const language = useLanguage();
  const region = useRegion();

  return (
    <RowCard>
      <ListRow
        icon="translate"
        title={t`Language`}
        value={LANGUAGE_NAMES[language]}
        onPress={() => navigation.navigate('Language')}
      />
      <ListRow
        icon="earth"
        title={t`Region`}
        value={t(REGION_TEXTS[region].name)}
        onPress={() => navigation.navigate('Region')}
      />
      <ListRow
        icon="ruler"
        title={t`Units`}
        value={formatWeightUnit(weightUnit)}
        onPress={() => navigation.navigate('Units')}
      />
      {isCountdownVisible && <DrawingSettingRow />}
    </RowCard>
  );
}
