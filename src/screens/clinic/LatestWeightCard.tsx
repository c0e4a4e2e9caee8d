import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { IconButton } from '@/src/components/buttons/IconButton';
import { StatisticCard } from '@/src/components/cards/StatisticCard';
import type { BabyNumber } from '@/src/shared/babies/babyRecord';
import { useBabyLabel } from '@/src/shared/babies/useBabies';
import { formatMonthDay } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import { useWeights } from '@/src/shared/weights/useWeights';
import { formatWeight, formatWeightChange, formatWeightWeek } from '@/src/shared/weights/weightText';

interface LatestWeightCardProps {
  /** Null for the mother. */
  babyNumber: BabyNumber | null;
}

export function LatestWeightCard({ babyNumber }: LatestWeightCardProps): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const today = useToday();
  const { isBabyVisible } = usePregnancyPolicy();
  const { weightUnit } = useSettings();
  const subject = babyNumber === null ? 'mother' : 'baby';
  const name = useBabyLabel()(babyNumber ?? 1);
  const weights =
    useWeights(subject).data?.filter((weight) => weight.babyNumber === babyNumber && weight.date <= today) ??
    [];
  const first = weights[0];
  const latest = weights.at(-1);
  const motherLabel = isBabyVisible ? t`Mother` : t`Your weight`;

  function formatDetail(): string {
    if (!first || !latest) return t`No weight yet`;
    const date = formatMonthDay(latest.date);
    if (latest.isBirthWeight) return joinDetails(t`At birth`, date);
    const weekAndDate = joinDetails(formatWeightWeek(pregnancy, latest), date);
    if (subject === 'baby' || first === latest) return weekAndDate;
    const change = formatWeightChange(first, latest, weightUnit);
    // A no-break space keeps the date on one line of the narrow card.
    const firstDate = formatMonthDay(first.date).replace(/ /g, '\u00A0');
    return [weekAndDate, t`${change} since ${firstDate}`].join('\n');
  }

  return (
    <StatisticCard
      label={subject === 'mother' ? motherLabel : name}
      value={latest ? formatWeight(latest, weightUnit) : '–'}
      detail={formatDetail()}
      action={
        <IconButton
          icon="plus"
          label={subject === 'mother' ? t`Add your weight` : t`Add a weight for ${name}`}
          onPress={() =>
            navigation.navigate('WeightEditor', { subject, babyNumber: babyNumber ?? undefined })
          }
        />
      }
    />
  );
}
