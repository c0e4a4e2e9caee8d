import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ListRow } from '@/src/components/lists/ListRow';
import { getPressureLevel } from '@/src/shared/bloodPressure/bloodPressureLevel';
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
  const timeText = formatReadingTime(reading, useLocalClock());
  const level = getPressureLevel(reading);
  const advice = level && formatPressureAdvice(level);
  return (
    <ListRow
      icon="heart-pulse"
      title={formatPressure(reading)}
      subtitle={joinDetails(timeText, advice)}
      accessibilityLabel={joinLabels(t`Blood pressure`, formatSpokenPressure(reading), timeText, advice)}
      onPress={() => navigation.navigate('BloodPressure')}
    />
  );
}
