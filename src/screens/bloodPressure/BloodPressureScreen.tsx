import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { CallButton } from '@/src/components/care/CallButton';
import { ChartRecordList } from '@/src/components/charts/ChartRecordList';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ActionFooter } from '@/src/components/layout/ActionFooter';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { StatusView } from '@/src/components/status/StatusView';
import { findAdvisedReading } from '@/src/shared/bloodPressure/bloodPressureLevel';
import { useBloodPressures } from '@/src/shared/bloodPressure/useBloodPressures';
import { useToday } from '@/src/shared/dates/useToday';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { PressureChartCard } from './PressureChartCard';
import { PressureGuide } from './PressureGuide';
import { PressureNotice } from './PressureNotice';
import { ReadingRow } from './ReadingRow';

export function BloodPressureScreen(): ReactElement {
  const navigation = useRootNavigation();
  const readingsQuery = useBloodPressures();
  const readings = readingsQuery.data;
  const today = useToday();
  const latest = readings?.findLast(({ date }) => date <= today);
  const advisedReading = readings && findAdvisedReading(readings, today);

  return (
    <>
      <ScreenHeader title={t`Blood pressure`} exit="back" actions={<CallButton />} />
      {!readings && <QueryFallback query={readingsQuery} />}
      {readings?.length === 0 && (
        <StatusView
          illustration={<IconMedallion icon="heart-pulse" />}
          title={t`Add your first reading`}
          message={t`Keep readings from home and from the clinic together, ready to show at your next visit.`}
        >
          <PressureGuide />
        </StatusView>
      )}
      {readings && readings.length > 0 && (
        // A new latest reading scrolls back to the top, where its advice is.
        <ChartRecordList
          key={latest?.id}
          records={readings}
          renderRow={(reading) => <ReadingRow reading={reading} />}
        >
          {advisedReading && <PressureNotice values={advisedReading} />}
          <PressureChartCard readings={readings} latest={latest} />
          <PressureGuide />
        </ChartRecordList>
      )}
      <ActionFooter>
        <Button
          label={t`Add reading`}
          icon="plus"
          onPress={() => navigation.navigate('BloodPressureEditor')}
        />
      </ActionFooter>
    </>
  );
}
