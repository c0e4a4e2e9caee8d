import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { RowCard } from '@/src/components/cards/RowCard';
import { SectionHeading } from '@/src/components/headers/SectionHeading';
import { ListRow } from '@/src/components/lists/ListRow';
import { formatLastBackup } from '@/src/shared/backup/backupText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { useSettings } from '@/src/shared/settings/useSettings';

export function RecordsSection(): ReactElement {
  const navigation = useRootNavigation();
  const { lastBackupAt } = useSettings();
  const localClock = useLocalClock();
  return (
    <>
      <SectionHeading title={t`Your records`} />
      <RowCard>
        <ListRow
          icon="book-open-page-variant-outline"
          title={t`Your book`}
          subtitle={t`Export the diary as EPUB or PDF`}
          onPress={() => navigation.navigate('Book')}
        />
        <ListRow
          icon="shield-check-outline"
          title={t`Full backup`}
          subtitle={formatLastBackup(lastBackupAt, localClock)}
          onPress={() => navigation.navigate('FullBackup')}
        />
        <ListRow
          icon="backup-restore"
          title={t`Restore from a file`}
          subtitle={t`A backup or a diary e-book`}
          onPress={() => navigation.navigate('Restore')}
        />
      </RowCard>
      <RowCard>
        <ListRow
          icon="trash-can-outline"
          iconColor="danger"
          titleColor="danger"
          title={t`Delete all data`}
          onPress={() => navigation.navigate('DeleteAll')}
        />
      </RowCard>
    </>
  );
}
