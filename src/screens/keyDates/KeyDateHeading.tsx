import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { formatDateRange, formatMonthDay } from '@/src/shared/dates/dateText';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import type { KeyDateSection } from '@/src/shared/keyDates/keyDateSections';
import { formatTrimester } from '@/src/shared/pregnancy/gestationLabels';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/shared/theme/metrics';

function formatSectionTitle(section: KeyDateSection): string {
  switch (section.type) {
    case 'beforePregnancy':
      return t`Before pregnancy`;
    case 'trimester':
      return formatTrimester(section.trimester);
    case 'afterBirth':
      return t`After the birth`;
    case 'afterCalendar':
      return t`Later`;
    case 'allDates':
      return t`Your dates`;
  }
}

function formatTrimesterDates(firstDate: IsoDate, lastDate: IsoDate | null): string {
  return lastDate
    ? formatDateRange({ firstDate, lastDate })
    : t`From ${{ first: formatMonthDay(firstDate) }}`;
}

interface KeyDateHeadingProps {
  section: KeyDateSection;
  onPressDate: (date: IsoDate) => void;
}

/** Pressing a trimester's dates opens its first day. */
export function KeyDateHeading({ section, onPressDate }: KeyDateHeadingProps): ReactElement {
  const title = formatSectionTitle(section);
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {section.type === 'trimester' && (
        <PressableView
          aria-label={joinLabels(title, formatTrimesterDates(section.firstDate, section.lastDate))}
          onPress={() => onPressDate(section.firstDate)}
          style={styles.dates}
        >
          <AppText variant="caption" color="textSecondary">
            {formatTrimesterDates(section.firstDate, section.lastDate)}
          </AppText>
        </PressableView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE + SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  dates: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
