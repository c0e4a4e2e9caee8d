import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RadioCard } from '@/src/components/fields/RadioCard';
import { SaveError } from '@/src/components/fields/SaveError';
import { Sheet } from '@/src/components/modals/Sheet';
import { formatWeightUnit } from '@/src/shared/measures/measureText';
import { preferencesSchema, type WeightUnit } from '@/src/shared/settings/settings';
import { useSaveSettings, useSettings } from '@/src/shared/settings/useSettings';

const UNIT_DESCRIPTIONS: Record<WeightUnit, MessageDescriptor> = {
  kg: msg`Kilograms, grams and centimeters`,
  lb: msg`Pounds, ounces, feet and inches`,
  st: msg`Stones, pounds, ounces, feet and inches`,
};

export function UnitsScreen(): ReactElement {
  const { weightUnit } = useSettings();
  const { mutate: saveSettings, error } = useSaveSettings();
  return (
    <Sheet title={t`Units`} subtitle={t`Switch at any time. What you have saved is converted for you.`}>
      <View role="radiogroup" aria-label={t`Units`}>
        {preferencesSchema.shape.weightUnit.options.map((unit) => (
          <RadioCard
            key={unit}
            label={formatWeightUnit(unit)}
            description={t(UNIT_DESCRIPTIONS[unit])}
            isChecked={unit === weightUnit}
            onPress={() => saveSettings({ weightUnit: unit })}
          />
        ))}
      </View>
      <SaveError error={error} />
    </Sheet>
  );
}
