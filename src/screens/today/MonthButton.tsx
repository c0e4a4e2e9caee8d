import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { formatDateRange } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import {
  DUE_GEST_DAY,
  getGestationalAge,
  getTrimester,
  WEEKS_PER_MONTH,
} from '@/src/shared/pregnancy/gestation';
import { formatTrimester } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/shared/theme/metrics';
import { getWeekRange } from '@/src/shared/weekGuide/weekDates';

/** Today's month, trimester and day. Pressing it explains the ten months. */
export function MonthButton(): ReactElement {
  const navigation = useRootNavigation();
  const { dueDate } = usePregnancy();
  const { gestDay, week, month, daysToDue } = getGestationalAge(dueDate, useToday());
  const title = t`Month ${month} of 10`;
  const details = [
    formatTrimester(getTrimester(week)),
    ...(daysToDue >= 0 ? [t`Day ${gestDay} of ${DUE_GEST_DAY}`] : []),
  ];

  async function explainMonth(): Promise<void> {
    const firstWeek = (month - 1) * WEEKS_PER_MONTH;
    const lastWeek = firstWeek + WEEKS_PER_MONTH - 1;
    const dates = formatDateRange(getWeekRange(dueDate, firstWeek, lastWeek));
    const choice = await showDialog({
      title,
      message: t`Each moon is a month of four weeks. Ten of them take as long as the familiar nine calendar months. Month ${month} is weeks ${firstWeek}–${lastWeek}, ${dates}.`,
      actions: [{ label: t`How weeks are counted`, value: 'guide', variant: 'secondary' }],
      cancelLabel: t`Close`,
    });
    if (choice) navigation.navigate('CountingGuide');
  }

  return (
    <PressableView
      aria-label={joinLabels(title, ...details)}
      onPress={() => void explainMonth()}
      style={styles.button}
    >
      <View style={styles.titleRow}>
        <AppText variant="captionLabel" color="onPanel" style={styles.title}>
          {title}
        </AppText>
        <Icon name="information-outline" size={14} color="onPanelSecondary" />
      </View>
      {details.map((detail) => (
        <AppText key={detail} variant="caption" color="onPanelSecondary">
          {detail}
        </AppText>
      ))}
    </PressableView>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, marginTop: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
