import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Card } from '@/src/components/cards/Card';
import { DateField } from '@/src/components/fields/DateField';
import { MeasureField } from '@/src/components/fields/MeasureField';
import { SaveFooter } from '@/src/components/fields/SaveFooter';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { Emblem } from '@/src/components/pregnancy/Emblem';
import { AppText } from '@/src/components/text/AppText';
import { Badge } from '@/src/components/text/Badge';
import { useToday } from '@/src/shared/dates/useToday';
import { createDateSchema } from '@/src/shared/forms/formRules';
import { useDiscardGuard } from '@/src/shared/hooks/useDiscardGuard';
import { createOptionalMeasureSchema, EMPTY_MEASURE_INPUT } from '@/src/shared/measures/measureInput';
import { WEIGHT_MEASURES } from '@/src/shared/measures/measures';
import { useSaveOutcome } from '@/src/shared/outcome/useSaveOutcome';
import { getEndDateRange } from '@/src/shared/pregnancy/gestation';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import { SPACING } from '@/src/shared/theme/metrics';

export function BirthScreen(): ReactElement {
  const { dueDate, endDate: storedDate } = usePregnancy();
  const range = getEndDateRange(dueDate, useToday());
  const measure = WEIGHT_MEASURES.baby[useSettings().weightUnit];
  const saveOutcome = useSaveOutcome();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        endDate: createDateSchema(range, storedDate ?? undefined),
        birthWeightGrams: createOptionalMeasureSchema(measure),
      }),
    ),
    defaultValues: { endDate: storedDate ?? range.lastDate, birthWeightGrams: EMPTY_MEASURE_INPUT },
  });
  const date = useController({ control, name: 'endDate' });
  const weight = useController({ control, name: 'birthWeightGrams' });
  const { isDirty, isSubmitting } = useFormState({ control });
  const closeScreen = useDiscardGuard(isDirty);

  const submitForm = handleSubmit((values) =>
    saveOutcome.mutate({ outcome: 'birth', ...values }, { onSuccess: closeScreen }),
  );

  return (
    <>
      <ScreenHeader title={t`Baby has arrived`} exit="back" />
      <ScrollContent>
        <View style={styles.introduction}>
          <Emblem size={132} />
          <AppText
            color="textSecondary"
            align="center"
          >{t`The countdown stops on this day. Your diary and weights stay, and you can keep adding to them.`}</AppText>
        </View>
        <Card>
          <DateField
            label={t`Date of birth`}
            value={date.field.value}
            onChange={date.field.onChange}
            range={range}
            error={date.fieldState.error?.message}
            accessory={
              <Badge label={formatWeekLabel({ dueDate, endDate: null, outcome: null }, date.field.value)} />
            }
          />
        </Card>
        {storedDate === null && (
          <Card>
            <MeasureField
              label={t`Birth weight (optional)`}
              measure={measure}
              value={weight.field.value}
              onChange={weight.field.onChange}
              error={weight.fieldState.error?.message}
            />
          </Card>
        )}
      </ScrollContent>
      <SaveFooter
        onSave={() => void submitForm()}
        isBusy={isSubmitting || saveOutcome.isPending}
        saveError={saveOutcome.error}
      />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
});
