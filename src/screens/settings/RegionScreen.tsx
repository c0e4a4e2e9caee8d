import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RadioCard } from '@/src/components/fields/RadioCard';
import { SaveError } from '@/src/components/fields/SaveError';
import { Sheet } from '@/src/components/modals/Sheet';
import { regionSchema } from '@/src/shared/settings/settings';
import { useRegion } from '@/src/shared/settings/useRegion';
import { useSaveSettings } from '@/src/shared/settings/useSettings';
import { REGION_TEXTS } from './localeText';

export function RegionScreen(): ReactElement {
  const region = useRegion();
  const { mutate: saveSettings, error } = useSaveSettings();

  return (
    <Sheet
      title={t`Region`}
      subtitle={t`Where you have your checkups. It decides your key dates and the weight guide.`}
    >
      <View role="radiogroup" aria-label={t`Region`}>
        {regionSchema.options.map((option) => (
          <RadioCard
            key={option}
            label={t(REGION_TEXTS[option].name)}
            description={t(REGION_TEXTS[option].description)}
            isChecked={option === region}
            onPress={() => saveSettings({ region: option })}
          />
        ))}
      </View>
      <SaveError error={error} />
    </Sheet>
  );
}
