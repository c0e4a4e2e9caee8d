import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { DriftingBabyDrawing } from '@/src/components/pregnancy/DriftingBabyDrawing';
import { AppText } from '@/src/components/text/AppText';
import { formatBabyNames } from '@/src/shared/babies/babyText';
import { useActiveBabies } from '@/src/shared/babies/useBabies';
import { formatDayCount, formatFullDate } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { getCalendarRange, getGestationalAge } from '@/src/shared/pregnancy/gestation';
import { formatSpokenWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useLanguage } from '@/src/shared/settings/useLanguage';
import { useSettings } from '@/src/shared/settings/useSettings';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { isGuideWeek, LAST_GUIDE_WEEK } from '@/src/shared/weekGuide/weekTexts';
import { MonthButton } from './MonthButton';
import { CENTER_FRACTION, MonthProgressIndicator } from './MonthProgressIndicator';

const MAX_INDICATOR_SIZE = 232;
/** The margins and the text beside the indicator. */
const RESERVED_WIDTH = 174;
/** Text beside the indicator grows only this much. */
const MAX_TEXT_SCALE = 1.15;

function WeekHeading(): ReactElement {
  const pregnancy = usePregnancy();
  const today = useToday();
  const { week, dayOfWeek } = getGestationalAge(pregnancy.dueDate, today);
  // Japanese writes the age as one word, with its days even if they are 0.
  const isInline = useLanguage() === 'ja';
  const lineProps = { variant: 'heading', color: 'onPanel', maxScale: MAX_TEXT_SCALE } as const;

  if (!isGuideWeek(week)) {
    return (
      <AppText role="heading" {...lineProps} maxScale={1}>
        {week < 0 ? t`Before pregnancy` : t`Past your due date`}
      </AppText>
    );
  }
  return (
    <View
      accessible
      role="heading"
      aria-label={formatSpokenWeekLabel(pregnancy, today)}
      style={isInline && styles.inlineAge}
    >
      <AppText variant="hero" color="onPanel" style={!isInline && styles.weekNumber}>
        {formatInteger(week)}
      </AppText>
      <AppText {...lineProps}>{plural(week, { one: 'week', other: 'weeks' })}</AppText>
      {(dayOfWeek > 0 || isInline) && <AppText {...lineProps}>{formatDayCount(dayOfWeek)}</AppText>}
    </View>
  );
}

/** Today's week and day beside the drawing, or what stands in for them outside weeks 0–42. */
export function GestationSummary(): ReactElement {
  const navigation = useRootNavigation();
  const { fontScale } = useTheme();
  const { dueDate } = usePregnancy();
  const { babyDrawingVisible } = useSettings();
  const { week, month } = getGestationalAge(dueDate, useToday());
  const names = formatBabyNames(useActiveBabies());
  const size = Math.min(useWindowDimensions().width - RESERVED_WIDTH, MAX_INDICATOR_SIZE);
  const isCounting = isGuideWeek(week);
  const isStacked = fontScale > 1;
  const date = formatFullDate(getCalendarRange(dueDate).firstDate);

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.text}>
          {names ? (
            <AppText
              variant="caption"
              color="onPanelSecondary"
              numberOfLines={2}
              maxScale={MAX_TEXT_SCALE}
              style={styles.names}
            >
              {names}
            </AppText>
          ) : null}
          <WeekHeading />
          {isCounting && !isStacked && <MonthButton />}
        </View>
        <PressableView
          aria-label={t`Week guide`}
          onPress={() => navigation.navigate('WeekGuide')}
          style={styles.indicator}
        >
          <MonthProgressIndicator currentMonth={month} size={size}>
            {babyDrawingVisible && week <= LAST_GUIDE_WEEK && (
              <DriftingBabyDrawing week={week} size={Math.round(size * CENTER_FRACTION)} />
            )}
          </MonthProgressIndicator>
        </PressableView>
      </View>
      {isCounting && isStacked && <MonthButton />}
      {!isCounting && (
        <AppText variant="caption" color="onPanelSecondary">
          {week < 0
            ? t`Counting starts on ${date}.`
            : t`You can record a birth, change the due date or stop counting in Settings.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  names: { marginTop: SPACING.sm },
  inlineAge: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  weekNumber: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  indicator: { marginRight: -SPACING.md },
});
