import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { Card } from '@/src/components/cards/Card';
import { CaptionedHeading } from '@/src/components/headers/CaptionedHeading';
import { AppText } from '@/src/components/text/AppText';
import { countDaysBetween } from '@/src/shared/dates/calendarDate';
import { formatMonthDay, formatWeekday } from '@/src/shared/dates/dateText';
import { getLocalDate } from '@/src/shared/dates/timeZone';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { getSessionMinutes, TARGET_MOVEMENT_COUNT } from '@/src/shared/movements/movementRules';
import type { MovementSession } from '@/src/shared/movements/movementSessionRecord';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { DAYS_PER_WEEK } from '@/src/shared/pregnancy/gestation';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

const BAR_COUNT = 7;
const NARROW_BAR_COUNT = 5;
const MAX_BAR_HEIGHT = 72;

interface SessionChartProps {
  /** Finished sessions, earliest first. */
  sessions: MovementSession[];
}

/** The minutes that the last sessions took. One that did not reach ten is an outline, with its count. */
export function SessionChart({ sessions }: SessionChartProps): ReactElement {
  const navigation = useRootNavigation();
  const { colors, isNarrow } = useTheme();
  const { timeZone, today } = useLocalClock();
  const bars = sessions.slice(isNarrow ? -NARROW_BAR_COUNT : -BAR_COUNT).map((session) => {
    const minuteCount = getSessionMinutes(session, Infinity);
    const [minutes, count] = [formatInteger(minuteCount), formatInteger(session.movementCount)];
    const hasTen = session.movementCount >= TARGET_MOVEMENT_COUNT;
    const date = getLocalDate(new Date(session.startedAt), timeZone);
    return {
      id: session.id,
      minuteCount,
      hasTen,
      valueText: hasTen ? t`${minutes} min` : t`${count} of 10`,
      dateText: countDaysBetween(date, today) < DAYS_PER_WEEK ? formatWeekday(date) : formatMonthDay(date),
    };
  });
  const maxMinuteCount = Math.max(...bars.map(({ minuteCount }) => minuteCount));

  return (
    <>
      <CaptionedHeading title={t`Your last counts`} caption={t`Time to 10`} />
      <PressableView aria-label={t`All counts`} onPress={() => navigation.navigate('MovementHistory')}>
        <Card style={styles.chart}>
          {bars.map(({ id, minuteCount, hasTen, valueText, dateText }) => (
            <View key={id} style={styles.column}>
              <AppText variant="small" color="textSecondary" align="center" maxScale={1.3}>
                {valueText}
              </AppText>
              <View
                style={[
                  styles.bar,
                  {
                    height: Math.max((minuteCount / maxMinuteCount) * MAX_BAR_HEIGHT, SPACING.sm),
                    borderColor: colors.progressTrack,
                  },
                  hasTen && { backgroundColor: colors.progressTrack },
                ]}
              />
              <AppText variant="small" color="textSecondary" align="center" maxScale={1.3}>
                {dateText}
              </AppText>
            </View>
          ))}
        </Card>
      </PressableView>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 0, paddingHorizontal: SPACING.sm },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { width: 28, borderWidth: 2, borderRadius: SPACING.sm },
});
