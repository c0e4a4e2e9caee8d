import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ListRow } from '@/src/components/lists/ListRow';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';

export function NewPregnancyRow(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon="sprout-outline"
      title={t`Start a new pregnancy`}
      subtitle={t`This one is kept, with all its records`}
      onPress={() => navigation.navigate('NewPregnancy')}
    />
  );
}
