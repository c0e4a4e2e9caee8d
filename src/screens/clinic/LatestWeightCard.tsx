import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { IconButton } from '@/src/components/buttons/IconButton';
import { StatisticCard } from '@/src/components/cards/StatisticCard';
import { formatMonthDay } from '@/src/shared/dates/dateText';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import { useWeights } from '@/src/shared/weights/useWeights';
import type { WeightSubject } from '@/src/shared/weights/weightRecord';
import { formatSubjectName, formatWeight, formatWeightChange } from '@/src/shared/weights/weightText';

interface LatestWeightCardProps {
  subject: WeightSubject;
}

export function LatestWeightCard({ subject }: LatestWeightCardProps): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const { areBabyWeightsVisible } = usePregnancyPolicy();
  const { weightUnit } = useSettings();
  const { data: weights = [] } = useWeights(subject);
  const first = weights[0];
  const latest = weights.at(-1);

  function formatDetail(): string {
    if (!first || !latest) return t`No weight yet`;
    const hasChange = subject === 'mother' && first !== latest;
    const context = hasChange
      ? formatWeightChange(first, latest, weightUnit)
      : formatWeekLabel(pregnancy, latest.date);
    return joinDetails(context, formatMonthDay(latest.date));
  }

  return (
    <StatisticCard
      label={areBabyWeightsVisible ? formatSubjectName(subject) : t`Your weight`}
      value={latest ? formatWeight(latest, weightUnit) : '–'}
      detail={formatDetail()}
      action={
        <IconButton
          icon="plus"
          label={subject === 'mother' ? t`Add your weight` : t`Add baby’s weight`}
          onPress={() => navigation.navigate('WeightEditor', { subject })}
        />
      }
    />
  );
}
