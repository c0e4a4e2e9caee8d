import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { SaveError } from '@/src/components/fields/SaveError';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { useToday } from '@/src/shared/dates/useToday';
import { getDateKey, type Dating } from '@/src/shared/pregnancy/dating';
import { getGestationalAge } from '@/src/shared/pregnancy/gestation';
import { formatWeekAndMonth } from '@/src/shared/pregnancy/gestationLabels';
import { useDatingForm } from '@/src/shared/pregnancy/useDatingForm';
import { useCreatePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { DatingSection } from './DatingSection';

interface NewPregnancyFormProps {
  introduction: ReactNode;
  /** Shown below Save. */
  secondaryAction?: ReactNode;
}

/** The form of Setup, and of every later pregnancy. */
export function NewPregnancyForm({ introduction, secondaryAction }: NewPregnancyFormProps): ReactElement {
  const today = useToday();
  const form = useDatingForm(null);
  const createMutation = useCreatePregnancy();
  const { method } = form.input;

  function formatPreview(dueDate: IsoDate): string {
    if (getGestationalAge(dueDate, today).gestDay < 0) return t`Today is before pregnancy`;
    const weekAndMonth = formatWeekAndMonth({ dueDate, endDate: null, outcome: null }, today);
    return t`Today you are ${weekAndMonth}`;
  }

  function savePregnancy(dating: Dating): void {
    // A last period that was picked for another method is not shown here, so it is not stored.
    createMutation.mutate({ ...dating, lmpDate: getDateKey(method) === 'lmp' ? dating.lmpDate : null });
  }

  return (
    <ScrollContent revealKey={method === 'dueDate' ? null : method}>
      {introduction}
      <DatingSection form={form} formatPreview={formatPreview} />
      <View style={styles.actions}>
        <SaveError error={createMutation.error} />
        <Button
          label={t`Save`}
          isBusy={createMutation.isPending}
          onPress={() => form.submitForm(savePregnancy)}
        />
        {secondaryAction}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto', gap: SPACING.xs },
});
