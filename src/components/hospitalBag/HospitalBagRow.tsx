import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ListRow } from '@/src/components/lists/ListRow';
import { formatBagProgress } from '@/src/shared/hospitalBag/bagList';
import { useHospitalBag } from '@/src/shared/hospitalBag/useHospitalBag';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';

export function HospitalBagRow(): ReactElement {
  const navigation = useRootNavigation();
  const { items } = useHospitalBag();
  return (
    <ListRow
      icon="bag-suitcase-outline"
      title={t`Hospital bag`}
      subtitle={items && formatBagProgress(items)}
      onPress={() => navigation.navigate('HospitalBag')}
    />
  );
}
