import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/src/components/buttons/IconButton';
import { AppText } from '@/src/components/text/AppText';
import { formatDateRange } from '@/src/shared/dates/dateText';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { formatRelativeWeek, getWeekRange } from '@/src/shared/weekGuide/weekDates';

interface WeekGuideHeaderProps {
  week: number;
  currentWeek: number;
}

export function WeekGuideHeader({ week, currentWeek }: WeekGuideHeaderProps): ReactElement {
  const navigation = useRootNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { dueDate } = usePregnancy();

  return (
    <View
      style={[styles.header, { backgroundColor: colors.panelStart, paddingTop: insets.top + SPACING.sm }]}
    >
      {isFocused && <StatusBar style="light" />}
      <IconButton icon="arrow-left" label={t`Back`} isOnPanel onPress={() => navigation.goBack()} />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" color="onPanel" maxScale={1.25}>{t`Week ${week}`}</AppText>
        <AppText variant="caption" color="onPanelSecondary" maxScale={1.3}>
          {joinDetails(formatDateRange(getWeekRange(dueDate, week)), formatRelativeWeek(week, currentWeek))}
        </AppText>
      </View>
      <IconButton
        icon="export-variant"
        label={t`Share this week`}
        isOnPanel
        onPress={() => navigation.navigate('ShareWeek', { week })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1, paddingLeft: SPACING.xs },
});
