import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { BloodPressureRow } from '@/src/components/bloodPressure/BloodPressureRow';
import { RowCard } from '@/src/components/cards/RowCard';
import { ListRow } from '@/src/components/lists/ListRow';
import { useLatestBloodPressure } from '@/src/shared/bloodPressure/useBloodPressures';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';

/** The latest blood pressure, and the link to the summary for a clinician. */
export function ClinicRecordsCard(): ReactElement {
  const navigation = useRootNavigation();
  const { data: reading } = useLatestBloodPressure();
  return (
    <RowCard>
      {reading ? (
        <BloodPressureRow reading={reading} />
      ) : (
        <ListRow
          icon="heart-pulse"
          title={t`Blood pressure`}
          subtitle={t`Add a reading`}
          onPress={() => navigation.navigate('BloodPressureEditor')}
        />
      )}
      <ListRow
        icon="file-document-outline"
        title={t`Summary for your clinician`}
        subtitle={t`A one-page PDF to show or send`}
        onPress={() => navigation.navigate('ClinicSummary')}
      />
    </RowCard>
  );
}
