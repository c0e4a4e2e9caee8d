import { useEffect, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import type { ArchiveContent } from '@/src/shared/backup/archiveSchemas';
import { countRecords } from '@/src/shared/domain/recordCounts';
import { formatRecordCounts } from '@/src/shared/formatting/backupText';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { TaskResultView } from './TaskResultView';

const TODAY_STATE = { routes: [{ name: 'Tabs' as const }] };

interface RestoreSuccessViewProps {
  archive: ArchiveContent;
}

/** After a restore from Setup no route lies beneath this one, so leaving it resets the stack. */
export function RestoreSuccessView({ archive }: RestoreSuccessViewProps): ReactElement {
  const navigation = useRootNavigation();
  const records = formatRecordCounts(countRecords(archive.records)) ?? 'your dates';

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      navigation.reset(TODAY_STATE);
      return true;
    });
    return () => subscription.remove();
  }, [navigation]);

  return (
    <TaskResultView
      outcome="success"
      title="Restore complete"
      message={`Everything in the file is on this phone: ${records}.`}
    >
      <Button label="Done" onPress={() => navigation.reset(TODAY_STATE)} />
    </TaskResultView>
  );
}
