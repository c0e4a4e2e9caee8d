import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RadioCard } from '@/src/components/fields/RadioCard';
import { SaveError } from '@/src/components/fields/SaveError';
import { Sheet } from '@/src/components/modals/Sheet';
import { WEIGHT_UNIT_LABELS } from '@/src/shared/measures/measureText';
import { preferencesSchema, type WeightUnit } from '@/src/shared/settings/settings';
import { useSaveSettings, useSettings } from '@/src/shared/settings/useSettings';

const UNIT_DESCRIPTIONS: Record<WeightUnit, string> = {
  kg: 'Kilograms, grams and centimeters',
  lb: 'Pounds, ounces, feet and inches',
};

export function UnitsScreen(): ReactElement {
  const { weightUnit } = useSettings();
  const { mutate: saveSettings, error } = useSaveSettings();
  return (
    <Sheet title="Units" subtitle="Switch at any time. What you have saved is converted for you.">
      <View role="radiogroup" aria-label="Units">
        {preferencesSchema.shape.weightUnit.options.map((unit) => (
          <RadioCard
            key={unit}
            label={WEIGHT_UNIT_LABELS[unit]}
            description={UNIT_DESCRIPTIONS[unit]}
            isChecked={unit === weightUnit}
            onPress={() => saveSettings({ weightUnit: unit })}
          />
        ))}
      </View>
      <SaveError error={error} />
    </Sheet>
  );
}
