import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { RowCard } from '@/src/components/cards/RowCard';
import { ListRow } from '@/src/components/lists/ListRow';
import { formatLastBackup } from '@/src/shared/backup/backupText';
import { useIsBackupOverdue } from '@/src/shared/backup/useBackupStatus';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { useSettings } from '@/src/shared/settings/useSettings';

/** Renders nothing unless a backup is overdue. */
export function BackupReminderCard(): ReactElement | null {
  const navigation = useRootNavigation();
  const isOverdue = useIsBackupOverdue();
  const { lastBackupAt } = useSettings();
  const localClock = useLocalClock();
  if (!isOverdue) return null;
  return (
    <RowCard>
      <ListRow
        icon="shield-check-outline"
        title={t`Keep a copy of your records`}
        subtitle={formatLastBackup(lastBackupAt, localClock)}
        onPress={() => navigation.navigate('FullBackup')}
      />
    </RowCard>
  );
}
