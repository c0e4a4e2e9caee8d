import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/src/components/lists/ListRow';
import { AppText } from '@/src/components/text/AppText';
import { getPressureLevel } from '@/src/shared/bloodPressure/bloodPressureLevel';
import type { BloodPressure } from '@/src/shared/bloodPressure/bloodPressureRecord';
import {
  formatPressure,
  formatPressureLevel,
  formatReadingTime,
  formatSpokenPressure,
} from '@/src/shared/bloodPressure/bloodPressureText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { joinDetails, joinLabels } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { formatSpokenWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { formatMotherWeekLabel } from '@/src/shared/pregnancy/motherWeekLabel';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useTheme } from '@/src/shared/theme/useTheme';

interface ReadingRowProps {
  reading: BloodPressure;
}

/** Pressing it opens the editor. */
export function ReadingRow({ reading }: ReadingRowProps): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const { isLargeText } = useTheme();
  const { id, date, note } = reading;
  const pressureText = formatPressure(reading);
  const timeText = formatReadingTime(reading, useLocalClock());
  const level = getPressureLevel(reading);
  const levelText = level && formatPressureLevel(level);
  const spokenWeek = formatMotherWeekLabel(pregnancy, date, formatSpokenWeekLabel);

  return (
    <ListRow
      title={isLargeText ? joinDetails(pressureText, levelText) : timeText}
      subtitle={joinDetails(isLargeText && timeText, formatMotherWeekLabel(pregnancy, date), note)}
      trailing={
        isLargeText ? undefined : (
          <View style={styles.value}>
            <AppText variant="heading" color={level ? 'accent' : 'textPrimary'}>
              {pressureText}
            </AppText>
            {levelText && (
              <AppText variant="smallLabel" color="accent">
                {levelText}
              </AppText>
            )}
          </View>
        )
      }
      accessibilityLabel={joinLabels(formatSpokenPressure(reading), levelText, timeText, spokenWeek, note)}
      onPress={() => navigation.navigate('BloodPressureEditor', { readingId: id })}
    />
  );
}

const styles = StyleSheet.create({
  value: { alignItems: 'flex-end' },
});
