import { t } from '@lingui/core/macro';
import { formatMonthDay } from '@/src/shared/dates/dateText';
import { joinSentences } from '@/src/shared/i18n/formatList';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import type { WeightUnit } from '@/src/shared/settings/settings';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { useWeights } from './useWeights';
import { findWeightAnomaly, type WeightAnomaly, type WeightEntry } from './weightPlausibility';
import { formatWeight } from './weightText';

function formatAnomaly(entry: WeightEntry, anomaly: WeightAnomaly, weightUnit: WeightUnit): string {
  const weight = formatWeight(entry, weightUnit);
  if (anomaly.code === 'band') return t`${weight} is far from the usual range for this date.`;
  const otherWeight = formatWeight({ ...entry, value: anomaly.reference.value }, weightUnit);
  const date = formatMonthDay(anomaly.reference.date);
  return anomaly.code === 'otherWeight'
    ? t`${weight} is far from the ${otherWeight} of ${date}.`
    : t`${weight} is far from your ${otherWeight} before pregnancy.`;
}

/** Returns a function that asks about an implausible entry, and resolves to whether it may be saved. */
export function useWeightConfirmation(weightUnit: WeightUnit): (entry: WeightEntry) => Promise<boolean> {
  const pregnancy = usePregnancy();
  const weightsBySubject = { mother: useWeights('mother').data, baby: useWeights('baby').data };

  return async (entry) => {
    const weights = weightsBySubject[entry.subject] ?? [];
    const isUnchanged = weights.some(
      ({ id, date, value }) => id === entry.id && date === entry.date && value === entry.value,
    );
    const anomaly = isUnchanged ? null : findWeightAnomaly(entry, weights, pregnancy);
    if (!anomaly) return true;
    const choice = await showDialog({
      title: t`Is that right?`,
      message: joinSentences([
        formatAnomaly(entry, anomaly, weightUnit),
        t`Check the number, the unit and the date.`,
      ]),
      actions: [{ label: t`Yes, save it`, value: 'save', variant: 'secondary' }],
      cancelLabel: t`Change it`,
    });
    return choice === 'save';
  };
}
