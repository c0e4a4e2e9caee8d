import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Card } from '@/src/components/cards/Card';
import { MeasureField } from '@/src/components/fields/MeasureField';
import { TimeField } from '@/src/components/fields/TimeField';
import { FormTextField } from '@/src/components/forms/FormTextField';
import { AppText } from '@/src/components/text/AppText';
import { BIRTH_LENGTH_MEASURES, WEIGHT_MEASURES } from '@/src/shared/measures/measures';
import type { BirthFormInput, BirthFormOutput } from '@/src/shared/outcome/birthForm';
import { useSettings } from '@/src/shared/settings/useSettings';

interface BirthBabyFieldsProps {
  control: Control<BirthFormInput, unknown, BirthFormOutput>;
  index: number;
  /** Tells twins apart. */
  heading: string | null;
}

export function BirthBabyFields({ control, index, heading }: BirthBabyFieldsProps): ReactElement {
  const { weightUnit } = useSettings();
  const time = useController({ control, name: `babies.${index}.birthTime` });
  const weight = useController({ control, name: `babies.${index}.birthWeightGrams` });
  const length = useController({ control, name: `babies.${index}.birthLengthCm` });

  return (
    <Card role="group" aria-label={heading ?? undefined}>
      {heading && (
        <AppText role="heading" variant="heading">
          {heading}
        </AppText>
      )}
      <FormTextField
        control={control}
        name={`babies.${index}.name`}
        label={t`Name (optional)`}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TimeField value={time.field.value} onChange={time.field.onChange} />
      <MeasureField
        label={t`Birth weight (optional)`}
        measure={WEIGHT_MEASURES.baby[weightUnit]}
        value={weight.field.value}
        onChange={weight.field.onChange}
        error={weight.fieldState.error?.message}
      />
      <MeasureField
        label={t`Length (optional)`}
        measure={BIRTH_LENGTH_MEASURES[weightUnit]}
        value={length.field.value}
        onChange={length.field.onChange}
        error={length.fieldState.error?.message}
      />
    </Card>
  );
}
