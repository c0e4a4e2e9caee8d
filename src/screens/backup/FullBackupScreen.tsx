import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ExportedFileCard } from '@/src/components/backup/ExportedFileCard';
import { ExportFailureView } from '@/src/components/backup/ExportFailureView';
import { RecordCountTiles } from '@/src/components/backup/RecordCountTiles';
import { Button } from '@/src/components/buttons/Button';
import { IntroCard } from '@/src/components/cards/IntroCard';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { TaskProgressView } from '@/src/components/status/TaskProgressView';
import { TaskResultView } from '@/src/components/status/TaskResultView';
import { Footnote } from '@/src/components/text/Footnote';
import { formatLastBackup } from '@/src/shared/backup/backupText';
import { useRecordCounts } from '@/src/shared/backup/useBackupStatus';
import { useFullBackup } from '@/src/shared/backup/useFullBackup';
import { useLocalClock } from '@/src/shared/dates/useToday';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { useSettings } from '@/src/shared/settings/useSettings';

export function FullBackupScreen({ navigation, route }: RootScreenProps<'FullBackup'>): ReactElement {
  const counts = useRecordCounts();
  const task = useFullBackup();
  const lastBackup = formatLastBackup(useSettings().lastBackupAt, useLocalClock());
  const file = task.result;

  function renderBody(): ReactElement {
    if (task.percent !== null) {
      return <TaskProgressView title={t`Making your backup`} percent={task.percent} onCancel={task.cancel} />;
    }
    if (task.error) return <ExportFailureView error={task.error} onRetry={task.reset} />;
    if (file && task.isConfirmed) {
      return (
        <TaskResultView
          outcome="success"
          title={t`Backup saved`}
          message={t`Keep a copy away from this phone too, such as on a computer.`}
        >
          <ExportedFileCard file={file} />
          <Button label={t`Done`} onPress={() => navigation.goBack()} />
        </TaskResultView>
      );
    }
    if (file) {
      return (
        <TaskResultView
          outcome="question"
          title={t`Was the file saved?`}
          message={t`Tenmoon can’t see whether it reached the place you chose.`}
        >
          <ExportedFileCard file={file} />
          <Button label={t`Yes, it’s saved`} onPress={() => task.confirmBackup(file)} />
          <Button label={t`No, try again`} variant="secondary" onPress={() => task.discardBackup(file)} />
        </TaskResultView>
      );
    }
    if (!counts.data) return <QueryFallback query={counts} />;
    return (
      <ScrollContent>
        <IntroCard
          illustration={<IconMedallion icon="shield-check-outline" />}
          title={t`All in one file`}
          message={lastBackup}
        >
          <RecordCountTiles counts={counts.data} />
        </IntroCard>
        <Button
          label={t`Save to Files`}
          icon="folder-outline"
          isDisabled={task.isRunning}
          onPress={() => task.start('files')}
        />
        {Platform.OS === 'android' && (
          <Footnote
            text={t`Android won’t accept Downloads itself. Choose a folder inside it, or create one.`}
          />
        )}
        {!route.params?.isSaveOnly && (
          <Button
            label={t`Share`}
            icon="export-variant"
            variant="secondary"
            isDisabled={task.isRunning}
            onPress={() => task.start('share')}
          />
        )}
        <Footnote
          text={t`It holds every pregnancy, your drafts and your settings too. The file is not encrypted, so keep it somewhere private.`}
        />
      </ScrollContent>
    );
  }

  return (
    <>
      <ScreenHeader title={t`Full backup`} exit="back" />
      {renderBody()}
    </>
  );
}
