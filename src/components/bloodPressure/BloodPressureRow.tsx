import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ListRow } from '@/src/components/lists/ListRow';
import type { BloodPressure } from '@/src/shared/bloodPressure/bloodPressureRecord';
import {
  formatPressure,
  formatPressureAdvice,
  formatReadingTime,
  formatSpokenPressure,
} from '@/src/shared/bloodPressure/bloodPressureText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { joinDetails, joinLabels } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';

interface BloodPressureRowProps {
  reading: BloodPressure;
}

/** A reading on another feature's screen. Pressing it opens the blood pressure screen. */
export function BloodPressureRow({ reading }: BloodPressureRowProps): ReactElement {
  const navigation = useRootNavigation();
  const clock = useLocalClock();
  const timeText = formatReadingTime(reading, clock);
  const advice = formatPressureAdvice(reading, clock.today);
  return (
    <ListRow
      icon="heart-pulse"
      title={joinDetails(formatPressure(reading), advice)}
      titleColor={advice ? 'accent' : undefined}
      subtitle={timeText}
      accessibilityLabel={joinLabels(t`Blood pressure`, formatSpokenPressure(reading), timeText, advice)}
      onPress={() => navigation.navigate('BloodPressure')}
    />
  );
}
