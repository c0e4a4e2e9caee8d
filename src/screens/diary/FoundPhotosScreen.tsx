import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { IntroCard } from '@/src/components/cards/IntroCard';
import { PhotoPrints } from '@/src/components/diary/PhotoPrints';
import { FieldError } from '@/src/components/fields/FieldError';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { TaskProgressView } from '@/src/components/status/TaskProgressView';
import { TaskResultView } from '@/src/components/status/TaskResultView';
import { Footnote } from '@/src/components/text/Footnote';
import { PHOTO_TYPE } from '@/src/shared/diary/diaryRecords';
import { formatFoundPhotoCount } from '@/src/shared/diary/photoImportText';
import {
  useDeleteFoundPhotos,
  useFoundPhotoNames,
  useKeepFoundPhotos,
} from '@/src/shared/diary/useFoundPhotos';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { showDialog } from '@/src/shared/stores/dialogStore';

export function FoundPhotosScreen({ navigation }: RootScreenProps<'FoundPhotos'>): ReactElement {
  const fileNames = useFoundPhotoNames().data ?? [];
  const keepTask = useKeepFoundPhotos();
  const deleteMutation = useDeleteFoundPhotos();
  const photoCount = fileNames.length;
  const error = keepTask.error ?? deleteMutation.error;

  async function confirmDeletion(): Promise<void> {
    const choice = await showDialog({
      title: plural(photoCount, { one: 'Delete this photo?', other: 'Delete these photos?' }),
      message: t`This phone may hold the only copies. This can’t be undone.`,
      actions: [{ label: t`Delete`, value: 'delete', variant: 'danger' }],
    });
    if (choice) deleteMutation.mutate(fileNames, { onSuccess: () => navigation.goBack() });
  }

  function renderBody(): ReactElement {
    if (keepTask.percent !== null) {
      return (
        <TaskProgressView
          title={t`Adding your photos`}
          percent={keepTask.percent}
          onCancel={keepTask.cancel}
        />
      );
    }
    if (keepTask.result) {
      const photos = PHOTO_TYPE.formatCount(keepTask.result);
      return (
        <TaskResultView
          outcome="success"
          title={t`Back in your diary`}
          message={t`Added ${photos}. Open an entry to change its date or to add your words.`}
        >
          <Button label={t`Open the diary`} onPress={() => navigation.popTo('Tabs', { screen: 'Diary' })} />
        </TaskResultView>
      );
    }
    return (
      <ScrollContent>
        <IntroCard
          illustration={<PhotoPrints backIcon="image-outline" frontIcon="image-search-outline" />}
          title={formatFoundPhotoCount(photoCount)}
          message={t`They are on this phone, but the entries that held them are gone. A backup brings those back with your words.`}
        />
        <FieldError
          message={keepTask.result === 0 ? t`These photos are damaged, and can’t be opened.` : null}
        />
        <FieldError message={error && formatFailure(t`That didn’t work.`, error)} />
        <Button
          label={t`Restore a backup`}
          icon="backup-restore"
          onPress={() => navigation.replace('Restore')}
        />
        <Button
          label={t`Keep them as diary entries`}
          variant="secondary"
          isBusy={keepTask.isRunning}
          onPress={keepTask.start}
        />
        <Footnote text={t`Each goes under the day it was saved on this phone.`} />
        <Button label={t`Delete them`} variant="dangerText" onPress={() => void confirmDeletion()} />
      </ScrollContent>
    );
  }

  return (
    <>
      <ScreenHeader title={t`Found photos`} exit="back" />
      {renderBody()}
    </>
  );
}
