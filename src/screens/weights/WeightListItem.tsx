import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/src/components/layout/Divider';
import { ListRow } from '@/src/components/lists/ListRow';
import { AppText } from '@/src/components/text/AppText';
import { hasTwins } from '@/src/shared/babies/babyRecord';
import { useBabyLabel } from '@/src/shared/babies/useBabies';
import { formatLongDate, formatShortDate } from '@/src/shared/dates/dateText';
import { joinDetails, joinLabels } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { formatSpokenWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import type { ShownWeight } from '@/src/shared/weights/shownWeights';
import { formatWeight, formatWeightWeek } from '@/src/shared/weights/weightText';

interface WeightListItemProps {
  weight: ShownWeight;
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a card, since a virtualized list cannot wrap its rows in a `RowCard`. */
export function WeightListItem({ weight, isFirst, isLast }: WeightListItemProps): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const { weightUnit } = useSettings();
  const { colors, isLargeText } = useTheme();
  const { id, subject, babyNumber, date, note, isBirthWeight } = weight;
  const babyLabel = useBabyLabel()(babyNumber ?? 1);
  const tag = joinDetails(
    babyNumber !== null && hasTwins(pregnancy) && babyLabel,
    isBirthWeight && t`Birth weight`,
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
    <View
      style={[
        styles.item,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider />}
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
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
