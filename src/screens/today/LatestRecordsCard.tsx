import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { Card } from '@/src/components/cards/Card';
import { PhotoThumbnail } from '@/src/components/diary/PhotoThumbnail';
import { AppText } from '@/src/components/text/AppText';
import { useBabyLabel } from '@/src/shared/babies/useBabies';
import { formatMonthDay } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { formatDiaryTitle } from '@/src/shared/diary/diaryLabels';
import { useLatestDiarySummary } from '@/src/shared/diary/useDiary';
import { joinDetails, joinLabels } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { useSettings } from '@/src/shared/settings/useSettings';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { useLatestMotherWeight, useWeights } from '@/src/shared/weights/useWeights';
import { selectWeightSubject } from '@/src/shared/weights/weightSubjectStore';
import { formatWeight } from '@/src/shared/weights/weightText';

function LatestEntry(): ReactElement {
  const navigation = useRootNavigation();
  const { data: entry, isPending } = useLatestDiarySummary();
  const caption = entry ? joinDetails(t`Latest entry`, formatMonthDay(entry.date)) : t`Diary`;
  const title = entry ? formatDiaryTitle(entry) : t`Write your first entry`;
  return (
    <PressableView
      aria-label={joinLabels(caption, title)}
      onPress={() =>
        entry
          ? navigation.navigate('DiaryEntry', { entryId: entry.id })
          : navigation.navigate('DiaryEditor', {})
      }
      style={styles.entry}
    >
      <PhotoThumbnail fileName={entry?.thumbnailFileName ?? null} size={64} />
      <View style={styles.entryText}>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        <AppText variant="label" numberOfLines={2}>
          {!isPending && title}
        </AppText>
      </View>
    </PressableView>
  );
}

/** The mother's latest weight, or the baby's while there is none. */
function LatestWeight(): ReactElement {
  const navigation = useRootNavigation();
  const { isNarrow } = useTheme();
  const { weightUnit } = useSettings();
  const today = useToday();
  const getBabyLabel = useBabyLabel();
  const motherQuery = useLatestMotherWeight();
  const babyWeights = useWeights('baby').data;
  const weight = motherQuery.data ?? babyWeights?.findLast(({ date }) => date <= today);
  const caption = weight?.babyNumber ? getBabyLabel(weight.babyNumber) : t`Weight`;
  const value = weight ? formatWeight(weight, weightUnit) : t`Add`;
  const date = weight && formatMonthDay(weight.date);

  function openWeights(): void {
    if (!weight) return navigation.navigate('WeightEditor', { subject: 'mother' });
    selectWeightSubject(weight.subject);
    navigation.navigate('Tabs', { screen: 'Weights' });
  }

  return (
    <PressableView aria-label={joinLabels(caption, value, date)} onPress={openWeights} style={styles.weight}>
      <AppText variant="caption" color="textSecondary">
        {weight?.subject === 'mother' && !isNarrow ? date : joinDetails(caption, date)}
      </AppText>
      <AppText variant="heading" color={weight ? 'textPrimary' : 'accent'}>
        {(weight || babyWeights) && value}
      </AppText>
    </PressableView>
  );
}

export function LatestRecordsCard(): ReactElement {
  const { colors, isNarrow } = useTheme();
  return (
    <Card style={[styles.card, !isNarrow && styles.row]}>
      <View style={!isNarrow && styles.entryText}>
        <LatestEntry />
      </View>
      <View style={[styles.divider, { backgroundColor: colors.surfaceTint }]} />
      <View style={!isNarrow && styles.weightColumn}>
        <LatestWeight />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  row: { flexDirection: 'row' },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  entryText: { flex: 1 },
  divider: { minWidth: 1, minHeight: 1 },
  weightColumn: { maxWidth: '40%' },
  weight: {
    minWidth: 64,
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
});
