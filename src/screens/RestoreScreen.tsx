import type { ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { IntroCard } from '@/src/components/cards/IntroCard';
import { RowCard } from '@/src/components/cards/RowCard';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { IconMedallion } from '@/src/components/illustrations/IconMedallion';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { ListRow } from '@/src/components/lists/ListRow';
import { RestorePreviewView } from '@/src/components/sections/RestorePreviewView';
import { RestoreSuccessView } from '@/src/components/sections/RestoreSuccessView';
import { TaskProgressView } from '@/src/components/sections/TaskProgressView';
import { TaskResultView } from '@/src/components/sections/TaskResultView';
import { Footnote } from '@/src/components/text/Footnote';
import { describeRestoreFailure } from '@/src/shared/backup/failureText';
import { useRestore } from '@/src/shared/hooks/useRestore';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';

export function RestoreScreen({ navigation }: RootScreenProps<'Restore'>): ReactElement {
  const { check, restore } = useRestore();
  const error = restore.error ?? check.error;
  const checked = check.result;

  function chooseFile(): void {
    restore.reset();
    check.start();
  }

  function renderBody(): ReactElement {
    if (restore.result) return <RestoreSuccessView archive={restore.result} />;
    if (restore.isRunning) {
      return <TaskProgressView title="Restoring" percent={restore.percent ?? 0} onCancel={restore.cancel} />;
    }
    if (check.percent !== null) {
      return <TaskProgressView title="Checking the file" percent={check.percent} onCancel={check.cancel} />;
    }
    if (error) {
      return (
        <TaskResultView outcome="failure" {...describeRestoreFailure(error)}>
          <Button label="Choose a file" onPress={chooseFile} />
          <Footnote text="Nothing on this phone has changed." />
        </TaskResultView>
      );
    }
    if (checked) {
      return (
        <RestorePreviewView
          checked={checked}
          onRestore={(choice) => restore.start({ archive: checked.archive, choice })}
          onCancel={() => navigation.goBack()}
        />
      );
    }
    return (
      <ScrollContent>
        <IntroCard
          illustration={<IconMedallion icon="backup-restore" />}
          title="Get your records back"
          message="Nothing changes until you have seen what the file holds."
        />
        <RowCard>
          <ListRow
            icon="shield-check-outline"
            title="A full backup"
            subtitle="A .pregbackup file brings back everything"
          />
          <ListRow
            icon="book-open-page-variant-outline"
            title="A diary e-book"
            subtitle="An .epub file brings back entries and photos"
          />
        </RowCard>
        <Button label="Choose a file" icon="folder-outline" isBusy={check.isRunning} onPress={chooseFile} />
      </ScrollContent>
    );
  }

  return (
    <>
      <ScreenHeader title="Restore" exit={restore.result ? undefined : 'back'} />
      {renderBody()}
    </>
  );
}
