import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { MeasureField } from '@/src/components/fields/MeasureField';
import { SaveFooter } from '@/src/components/fields/SaveFooter';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { AppText } from '@/src/components/text/AppText';
import { useDiscardGuard } from '@/src/shared/hooks/useDiscardGuard';
import { createMeasureInput } from '@/src/shared/measures/measureInput';
import { HEIGHT_MEASURES, WEIGHT_MEASURES } from '@/src/shared/measures/measures';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useRegion } from '@/src/shared/settings/useRegion';
import { useSettings } from '@/src/shared/settings/useSettings';
import { SPACING } from '@/src/shared/theme/metrics';
import { useSavePrePregnancyValues } from '@/src/shared/weights/useWeights';
import { createPrePregnancyFormSchema } from '@/src/shared/weights/weightForms';

/** Asks for the two values that the mother's reference band needs. */
export function PrePregnancyScreen(): ReactElement {
  const settings = { ...useSettings(), prePregnancyWeightKg: usePregnancy().prePregnancyWeightKg };
  const region = useRegion();
  const saveMutation = useSavePrePregnancyValues();
  const heightMeasure = HEIGHT_MEASURES[settings.weightUnit];
  const weightMeasure = WEIGHT_MEASURES.mother[settings.weightUnit];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPrePregnancyFormSchema(settings)),
    defaultValues: {
      heightCm: createMeasureInput(heightMeasure, settings.heightCm),
      prePregnancyWeightKg: createMeasureInput(weightMeasure, settings.prePregnancyWeightKg),
    },
  });
  const height = useController({ control, name: 'heightCm' });
  const weight = useController({ control, name: 'prePregnancyWeightKg' });
  const closeScreen = useDiscardGuard(useFormState({ control }).isDirty);

  const submitForm = handleSubmit(
    (values) => saveMutation.mutate(values, { onSuccess: closeScreen }),
    () => Keyboard.dismiss(),
  );

  return (
    <>
      <ScreenHeader title={t`Your usual range`} exit="close" />
      <ScrollContent>
        <AppText
          color="textSecondary"
          style={styles.paragraph}
        >{t`With these two, the graph shows how weight usually changes for someone of your build.`}</AppText>
        <Card>
          <MeasureField
            label={t`Height`}
            measure={heightMeasure}
            value={height.field.value}
            onChange={height.field.onChange}
            error={height.fieldState.error?.message}
          />
          <MeasureField
            label={t`Weight before pregnancy`}
            measure={weightMeasure}
            value={weight.field.value}
            onChange={weight.field.onChange}
            error={weight.fieldState.error?.message}
          />
        </Card>
        <AppText variant="caption" color="textSecondary" style={styles.paragraph}>
          {region === 'JP'
            ? t`The guide is from the Japan Society of Obstetrics and Gynecology (2021). It is no strict target, and your clinic’s advice comes first. Leave both empty to go without it.`
            : t`The range is from the Institute of Medicine (2009). For twins it gives only a total. Leave both empty to go without it.`}
        </AppText>
      </ScrollContent>
      <SaveFooter
        onSave={() => void submitForm()}
        isBusy={saveMutation.isPending}
        saveError={saveMutation.error}
      />
    </>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: SPACING.xs },
});
