import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { CallNotice } from '@/src/components/care/CallNotice';
import { CaptionedHeading } from '@/src/components/headers/CaptionedHeading';
import { DividedList } from '@/src/components/layout/DividedList';
import type { Contraction } from '@/src/shared/contractions/contractionRecord';
import {
  filterLastHour,
  getContractionAdvice,
  LONG_CONTRACTION_SECONDS,
  summarizeContractions,
} from '@/src/shared/contractions/contractionRules';
import { formatContractionAdvice } from '@/src/shared/contractions/contractionText';
import { useWaterBreak } from '@/src/shared/contractions/useContractions';
import { floorToMinute, MINUTE_MS } from '@/src/shared/dates/calendarDate';
import { countElapsedSeconds } from '@/src/shared/dates/instantText';
import { useToday } from '@/src/shared/dates/useToday';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { getGestationalAge } from '@/src/shared/pregnancy/gestation';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useClockValue } from '@/src/shared/services/useClockValue';
import { SPACING } from '@/src/shared/theme/metrics';
import { ContractionRow } from './ContractionRow';
import { HourChart } from './HourChart';
import { SummaryFigures } from './SummaryFigures';

const SHOWN_ROW_COUNT = 2;

interface LastHourSectionProps {
  contractions: Contraction[];
}

export function LastHourSection({ contractions }: LastHourSectionProps): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const today = useToday();
  const { data: waterBreak } = useWaterBreak();
  const minuteStartMs = useClockValue(floorToMinute);
  const lastHour = filterLastHour(contractions, minuteStartMs);
  const running = lastHour.findLast(({ isRunning }) => isRunning);
  const isRunningLong = useClockValue(
    (nowMs) =>
      running !== undefined && countElapsedSeconds(running.startedAt, nowMs) > LONG_CONTRACTION_SECONDS,
  );
  const { week } = getGestationalAge(pregnancy.dueDate, today);
  const advice = getContractionAdvice(lastHour, week, Boolean(waterBreak));
  const isUrgent = advice !== 'term' && advice !== 'preterm';
  const latestFirst = contractions.slice(-SHOWN_ROW_COUNT - 1).reverse();

  return (
    <>
      <CallNotice
        message={
          isRunningLong && !isUrgent
            ? t`If this contraction has lasted over two minutes, call now.`
            : formatContractionAdvice(advice, week)
        }
        isUrgent={isUrgent || isRunningLong}
      />
      <CaptionedHeading
        title={t`The last hour`}
        caption={formatWeekLabel(pregnancy, today)}
        action={
          contractions.length > SHOWN_ROW_COUNT && (
            <Button
              label={t`All`}
              accessibilityLabel={t`All contractions`}
              variant="text"
              isCompact
              onPress={() => navigation.navigate('ContractionHistory')}
              style={styles.allButton}
            />
          )
        }
      />
      <Card style={styles.card}>
        <SummaryFigures summary={summarizeContractions(lastHour)} />
        <HourChart contractions={lastHour} endMs={minuteStartMs + MINUTE_MS} />
        <DividedList>
          {latestFirst.slice(0, SHOWN_ROW_COUNT).map((contraction, index) => (
            <ContractionRow
              key={contraction.id}
              contraction={contraction}
              previous={latestFirst[index + 1]}
            />
          ))}
        </DividedList>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  allButton: { marginVertical: -SPACING.sm, marginRight: -SPACING.md },
  card: { gap: SPACING.sm, paddingBottom: SPACING.xxs },
});
