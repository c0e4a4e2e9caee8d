import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ListRow } from '@/src/components/lists/ListRow';
import { AppText } from '@/src/components/text/AppText';
import { hasTwins } from '@/src/shared/babies/babyRecord';
import { useBabyLabel } from '@/src/shared/babies/useBabies';
import { formatLongDate, formatShortDate } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { joinDetails, joinLabels } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { formatSpokenWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import { useTheme } from '@/src/shared/theme/useTheme';
import type { ShownWeight } from '@/src/shared/weights/shownWeights';
import { formatWeight, formatWeightWeek } from '@/src/shared/weights/weightText';

interface WeightRowProps {
  weight: ShownWeight;
}

export function WeightRow({ weight }: WeightRowProps): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const { weightUnit } = useSettings();
  const { isLargeText } = useTheme();
  const today = useToday();
  const { id, subject, babyNumber, date, note, isBirthWeight } = weight;
  const babyLabel = useBabyLabel()(babyNumber ?? 1);
  const tag = joinDetails(
    babyNumber !== null && hasTwins(pregnancy) && babyLabel,
    isBirthWeight && t`Birth weight`,
    date > today && t`Future date`,
  );
  const weightText = formatWeight(weight, weightUnit);
  const dateText = formatShortDate(date);
  const spokenParts = [
    weightText,
    formatLongDate(date),
    formatWeightWeek(pregnancy, weight, formatSpokenWeekLabel),
    tag,
    note,
  ];
  return (
    <ListRow
      title={isLargeText ? weightText : dateText}
      subtitle={joinDetails(isLargeText && dateText, tag, formatWeightWeek(pregnancy, weight), note)}
      trailing={isLargeText ? undefined : <AppText variant="heading">{weightText}</AppText>}
      accessibilityLabel={joinLabels(...spokenParts)}
      onPress={() =>
        isBirthWeight
          ? navigation.navigate('Birth')
          : navigation.navigate('WeightEditor', { subject, weightId: id })
      }
    />
  );
}
