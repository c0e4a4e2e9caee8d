import { t } from '@lingui/core/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { IntroCard } from '@/src/components/cards/IntroCard';
import { RowCard } from '@/src/components/cards/RowCard';
import { FieldError } from '@/src/components/fields/FieldError';
import { LoadingView } from '@/src/components/layout/LoadingView';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { ListRow } from '@/src/components/lists/ListRow';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { useStorage } from '@/src/shared/database/useStorage';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import { formatList, joinSentences } from '@/src/shared/i18n/formatList';
import { countRecords, formatRecordCounts } from '@/src/shared/records/recordCounts';
import type { RecordSet } from '@/src/shared/records/recordTypes';
import { replaceDatabase } from '@/src/shared/recovery/replaceDatabase';
import { useServices } from '@/src/shared/services/useServices';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { showToast } from '@/src/shared/stores/toastStore';

export type RecoveryDestination = 'home' | 'restore' | 'dueDate';

interface RecoveryChoice {
  keepsRecords: boolean;
  destination: RecoveryDestination;
}

interface RecoveryOptionsProps {
  title: string;
  onResume: (destination: RecoveryDestination) => Promise<void>;
  onBack?: () => void;
}

function formatKeptRecords(records: RecordSet): string {
  const list = formatList(formatRecordCounts(countRecords(records)));
  return list ? t`Kept ${list}.` : t`No entries or other records could be read.`;
}

export function RecoveryOptions({ title, onResume, onBack }: RecoveryOptionsProps): ReactElement {
  const services = useServices();
  const storage = useStorage();
  const {
    mutate: recoverApp,
    isPending,
    error,
  } = useMutation({
    async mutationFn({ keepsRecords, destination }: RecoveryChoice) {
      const { records, isDueDateLost } = await replaceDatabase(services, storage, keepsRecords);
      const messages = [
        formatKeptRecords(records),
        ...(isDueDateLost ? [t`Your due date couldn’t be read. Please enter it again.`] : []),
      ];
      if (keepsRecords) showToast(joinSentences(messages), { isForNextScreen: true });
      await onResume(isDueDateLost && destination === 'home' ? 'dueDate' : destination);
    },
  });

  async function confirmStartOver(): Promise<void> {
    const choice = await showDialog({
      title: t`Start over?`,
      message: t`You keep your photos. Your dates, your writing and your other records will no longer be in Tenmoon.`,
      actions: [{ label: t`Start over`, value: 'startOver', variant: 'danger' }],
    });
    if (choice) recoverApp({ keepsRecords: false, destination: 'home' });
  }

  if (isPending) return <LoadingView />;
  return (
    <ScrollContent style={styles.content}>
      <IntroCard
        illustration={<IconMedallion icon="lifebuoy" />}
        title={title}
        message={t`Your photos are stored apart from your other records, and you keep them whichever way you choose.`}
      />
      <RowCard>
        <ListRow
          icon="auto-fix"
          title={t`Keep what can be read`}
          subtitle={t`Rescues every record that is still whole`}
          onPress={() => recoverApp({ keepsRecords: true, destination: 'home' })}
        />
        <ListRow
          icon="backup-restore"
          title={t`Restore a backup`}
          subtitle={t`Rescues what it can first, then asks for your file`}
          onPress={() => recoverApp({ keepsRecords: true, destination: 'restore' })}
        />
        <ListRow
          icon="image-multiple-outline"
          title={t`Start over and keep my photos`}
          subtitle={t`Begins again from your due date`}
          onPress={() => void confirmStartOver()}
        />
      </RowCard>
      <FieldError message={error && formatFailure(t`That didn’t work.`, error)} />
      {onBack && <Button label={t`Back`} variant="text" onPress={onBack} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
