import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/src/components/buttons/IconButton';
import { PressableView } from '@/src/components/buttons/PressableView';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import { Badge } from '@/src/components/text/Badge';
import { isDateInRange, type IsoDate } from '@/src/shared/dates/calendarDate';
import { formatMonthDay, formatShortDate } from '@/src/shared/dates/dateText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { joinDetails, joinLabels } from '@/src/shared/i18n/textFormat';
import type { KeyDate } from '@/src/shared/keyDates/keyDates';
import { formatKeyDateDetail, formatKeyDateTitle } from '@/src/shared/keyDates/keyDateText';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { getCalendarRange } from '@/src/shared/pregnancy/gestation';
import { formatSpokenWeekLabel, formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { isTestWindow } from '@/src/shared/pregnancy/milestones';
import { getPregnancyPeriod } from '@/src/shared/pregnancy/pregnancyPeriod';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { TimelineMarker } from './TimelineMarker';

const DATE_COLUMN_WIDTH = 66;

interface KeyDateRowProps {
  keyDate: KeyDate;
  onPress: (date: IsoDate) => void;
}

export function KeyDateRow({ keyDate, onPress }: KeyDateRowProps): ReactElement {
  const navigation = useRootNavigation();
  const { fontScale, isLargeText } = useTheme();
  const pregnancy = usePregnancy();
  const { isCountdownVisible } = usePregnancyPolicy();
  const { today, uses24HourClock } = useLocalClock();
  const { type, date } = keyDate;
  const title = formatKeyDateTitle(pregnancy, keyDate, uses24HourClock);
  const detail = formatKeyDateDetail(pregnancy, keyDate, today);
  const hasWeekLabel =
    getPregnancyPeriod(pregnancy, date).type === 'month' &&
    isDateInRange(date, getCalendarRange(pregnancy.dueDate));
  const weekLabel = hasWeekLabel && formatWeekLabel(pregnancy, date);
  const isOpenWindow =
    isCountdownVisible &&
    type === 'milestone' &&
    isTestWindow(keyDate.milestone) &&
    isDateInRange(today, { firstDate: date, lastDate: keyDate.lastDate });
  const isPast = isCountdownVisible && date < today && !isOpenWindow;
  const currentColor = type === 'today' ? 'accent' : 'textPrimary';
  const color = isPast ? 'textSecondary' : currentColor;

  return (
    <View style={styles.row}>
      <PressableView
        aria-label={joinLabels(
          title,
          formatShortDate(date),
          hasWeekLabel && formatSpokenWeekLabel(pregnancy, date),
          isOpenWindow && t`Now`,
          detail,
        )}
        onPress={() => onPress(date)}
        style={styles.button}
      >
        {!isLargeText && (
          <View style={{ width: DATE_COLUMN_WIDTH * fontScale }}>
            <AppText variant="label" color={color}>
              {formatMonthDay(date)}
            </AppText>
            {weekLabel && (
              <AppText variant="caption" color="textSecondary">
                {weekLabel}
              </AppText>
            )}
          </View>
        )}
        <TimelineMarker type={type} isReached={date <= today} />
        <View style={styles.text}>
          {isLargeText && (
            <AppText variant="caption" color="textSecondary">
              {joinDetails(formatMonthDay(date), weekLabel)}
            </AppText>
          )}
          <AppText variant="label" color={color}>
            {title}
          </AppText>
          {detail !== '' && (
            <Row style={styles.detail}>
              <AppText variant="caption" color="textSecondary" style={styles.detailText}>
                {detail}
              </AppText>
              {isOpenWindow && <Badge label={t`Now`} tone="solid" />}
            </Row>
          )}
        </View>
      </PressableView>
      {type === 'savedDate' && (
        <IconButton
          icon="pencil-outline"
          label={t`Edit ${title}`}
          onPress={() => navigation.navigate('SavedDateEditor', { savedDateId: keyDate.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 62 },
  text: { flex: 1, paddingVertical: 10 },
  detail: { rowGap: SPACING.xxs },
  detailText: { flexShrink: 1 },
});
