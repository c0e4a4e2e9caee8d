import { t } from '@lingui/core/macro';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { IntroCard } from '@/src/components/cards/IntroCard';
import { RowCard } from '@/src/components/cards/RowCard';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { ListRow } from '@/src/components/lists/ListRow';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { TaskProgressView } from '@/src/components/status/TaskProgressView';
import { TaskResultView } from '@/src/components/status/TaskResultView';
import { Footnote } from '@/src/components/text/Footnote';
import { describeRejection, describeRestoreFailure } from '@/src/shared/backup/failureText';
import type { RestoreChoice } from '@/src/shared/backup/restorePlan';
import { describeRecovery, describeRestoreResult } from '@/src/shared/backup/restoreText';
import { useRestore } from '@/src/shared/backup/useRestore';
import { useBackButton } from '@/src/shared/hooks/useBackButton';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { usePregnancies } from '@/src/shared/pregnancy/usePregnancy';
import { showToast } from '@/src/shared/stores/toastStore';
import { RestorePreviewView } from './RestorePreviewView';

export function RestoreScreen({ navigation }: RootScreenProps<'Restore'>): ReactElement {
  const { check, restore } = useRestore();
  const error = restore.error ?? check.error;
  const checked = check.result;

  const hasPregnancy = Boolean(usePregnancies().data?.length);

  // Leaving in the last step would hide the result of a restore that can no longer be canceled.
  usePreventRemove(restore.isRunning, restore.cancel);
  useBackButton(restore.result ? goHome : leaveScreen);

  /** After a restore from Setup or from the recovery screen, no route lies beneath this one. */
  function goHome(): void {
    navigation.reset({ routes: [{ name: hasPregnancy ? 'Tabs' : 'Setup' }] });
  }

  function leaveScreen(): void {
    if (navigation.canGoBack()) navigation.goBack();
    else if (!restore.isRunning) goHome();
  }

  function cancelPreview(): void {
    showToast(t`Canceled. Nothing on this phone has changed.`, { isForNextScreen: true });
    leaveScreen();
  }

  function chooseFile(): void {
    restore.reset();
    check.start();
  }

  function renderBody(): ReactElement {
    if (restore.result) {
      const { changes, skippedPhotoCount } = restore.result;
      return (
        <TaskResultView
          outcome="success"
          title={t`Restore complete`}
          message={describeRestoreResult(changes, skippedPhotoCount)}
        >
          <Button label={t`Done`} onPress={goHome} />
        </TaskResultView>
      );
    }
    if (restore.isRunning) {
      return (
        <TaskProgressView title={t`Restoring`} percent={restore.percent ?? 0} onCancel={restore.cancel} />
      );
    }
    if (check.percent !== null) {
      return (
        <TaskProgressView title={t`Checking the file`} percent={check.percent} onCancel={check.cancel} />
      );
    }
    if (error) {
      return (
        <TaskResultView outcome="failure" {...describeRestoreFailure(error)}>
          <Button label={t`Choose a file`} onPress={chooseFile} />
          <Footnote text={t`Nothing on this phone has changed.`} />
        </TaskResultView>
      );
    }
    if (checked?.archive.damage) {
      const { reason, skippedPhotoCount } = checked.archive.damage;
      const choice: RestoreChoice = { mode: 'merge', answers: {} };
      return (
        <TaskResultView outcome="failure" {...describeRejection(reason)}>
          <Button
            label={t`Recover what is readable`}
            onPress={() => restore.start({ archive: checked.archive, choice })}
          />
          <Footnote text={describeRecovery(skippedPhotoCount)} />
          <Button label={t`Choose a file`} variant="secondary" onPress={chooseFile} />
          <Footnote text={t`Nothing on this phone has changed.`} />
        </TaskResultView>
      );
    }
    if (checked) {
      return (
        <RestorePreviewView
          checked={checked}
          onRestore={(choice) => restore.start({ archive: checked.archive, choice })}
          onCancel={cancelPreview}
        />
      );
    }
    return (
      <ScrollContent>
        <IntroCard
          illustration={<IconMedallion icon="backup-restore" />}
          title={t`Get your records back`}
          message={t`Nothing changes until you have seen what the file holds.`}
        />
        <RowCard>
          <ListRow
            icon="shield-check-outline"
            title={t`A full backup`}
            subtitle={t`A .pregbackup file brings back everything`}
          />
          <ListRow
            icon="book-open-page-variant-outline"
            title={t`A diary e-book`}
            subtitle={t`An .epub file brings back entries and photos`}
          />
        </RowCard>
        <Button
          label={t`Choose a file`}
          icon="folder-outline"
          isBusy={check.isRunning}
          onPress={chooseFile}
        />
      </ScrollContent>
    );
  }

  return (
    <>
      <ScreenHeader title={t`Restore`} exit={restore.result ? undefined : 'back'} onExit={leaveScreen} />
      {renderBody()}
    </>
  );
}
