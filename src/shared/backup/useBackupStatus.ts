import { useFocusEffect } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStorage, useStorageQuery } from '@/src/shared/database/useStorage';
import { useLocalClock } from '@/src/shared/dates/useToday';
import type { RecordCounts } from '@/src/shared/records/recordCounts';
import { selectRecordCounts } from '@/src/shared/records/recordSetRepository';
import { useSettings } from '@/src/shared/settings/useSettings';
import { selectIsBackupOverdue } from './backupRepository';

/** Every kind of record changes the counts, so they are read for each screen and not cached. */
export function useRecordCounts(): UseQueryResult<RecordCounts> {
  const storage = useStorage();
  return useQuery({
    queryKey: ['recordCounts'],
    queryFn: () => storage.runOperation(selectRecordCounts),
    staleTime: 0,
    gcTime: 0,
  });
}

/** Checks again whenever the screen gains focus, since records change only on other screens. */
export function useIsBackupOverdue(): boolean {
  const { lastBackupAt } = useSettings();
  const localClock = useLocalClock();
  const { data, refetch } = useStorageQuery({
    queryKey: ['isBackupOverdue', lastBackupAt, localClock],
    selectData: (database) => selectIsBackupOverdue(database, lastBackupAt, localClock),
  });
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return data ?? false;
}
