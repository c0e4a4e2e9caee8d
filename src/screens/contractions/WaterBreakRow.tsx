import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ListRow } from '@/src/components/lists/ListRow';
import { useWaterBreak } from '@/src/shared/contractions/useContractions';
import { formatInstant } from '@/src/shared/dates/instantText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';

export function WaterBreakRow(): ReactElement {
  const navigation = useRootNavigation();
  const localClock = useLocalClock();
  const { data: waterBreak } = useWaterBreak();
  return (
    <ListRow
      icon={waterBreak ? 'water' : 'water-outline'}
      title={t`Waters broke`}
      subtitle={waterBreak ? formatInstant(waterBreak.occurredAt, localClock) : t`Note the time, and call`}
      onPress={() => navigation.navigate('WaterBreak')}
    />
  );
}
