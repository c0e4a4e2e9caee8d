import { t } from '@lingui/core/macro';
import { useEffect, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { RecordDateField } from '@/src/components/pregnancy/RecordDateField';
import { useStorageMutation } from '@/src/shared/database/useStorage';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { formatShortDate } from '@/src/shared/dates/dateText';
import { confirmSaveWithoutPhotos } from '@/src/shared/diary/confirmSaveWithoutPhotos';
import type { DiaryEdit } from '@/src/shared/diary/loadDiaryEdit';
import { DIARY_KEY, useDiaryEdit } from '@/src/shared/diary/useDiary';
import { useDiaryForm } from '@/src/shared/diary/useDiaryForm';
import { useDraftGuard } from '@/src/shared/diary/useDraftGuard';
import { usePhotoImport } from '@/src/shared/diary/usePhotoImport';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { showToast } from '@/src/shared/stores/toastStore';
import { BookExclusionField } from './BookExclusionField';
import { DiaryFallback } from './DiaryFallback';
import { DiaryPhotosField } from './DiaryPhotosField';
import { DiarySaveFooter } from './DiarySaveFooter';
import { DiaryTextFields } from './DiaryTextFields';
import { DraftNoticeCard } from './DraftNoticeCard';

/** Save and Delete close these too, since they show the entry as it was. */
const DIARY_ROUTE_NAMES = ['DiaryEditor', 'DiaryEntry', 'PhotoViewer'];

type DiaryEditorScreenProps = RootScreenProps<'DiaryEditor'>;

function DiaryEditor({
  edit,
  navigation,
  route,
}: DiaryEditorScreenProps & { edit: DiaryEdit }): ReactElement {
  const { form, session, hasChanges, draftError } = useDiaryForm(edit);
  const photoImport = usePhotoImport(session, route.params.photoKind ?? 'other', route.params.recoveredUris);
  const saveMutation = useStorageMutation([DIARY_KEY], session.saveEntry);
  const deleteMutation = useStorageMutation<void>([DIARY_KEY], session.deleteEntry);
  const isImporting = photoImport.progress !== null;
  const hasFailedPhotos = photoImport.failedPhotos.length > 0;
  const isFinished = saveMutation.isSuccess || deleteMutation.isSuccess;

  useDraftGuard(session, {
    hasChanges: !isFinished && (hasChanges || isImporting || hasFailedPhotos),
    isDraftComplete: !draftError && !isImporting && !hasFailedPhotos,
  });

  // In an effect, so that the discard guard is already off.
  useEffect(() => {
    if (!isFinished) return;
    const { routes, index } = navigation.getState();
    navigation.pop(index - routes.findLastIndex(({ name }) => !DIARY_ROUTE_NAMES.includes(name)));
  }, [isFinished, navigation]);

  /** An entry whose date has changed is usually outside the part of the list that is in view. */
  function announceMove(date: IsoDate): void {
    if (date === edit.baseValues.date) return;
    const dateText = formatShortDate(date);
    showToast(t`Saved under ${dateText}.`, {
      isForNextScreen: true,
      action: { label: t`Open`, onPress: () => navigation.navigate('DiaryEntry', { entryId: edit.entryId }) },
    });
  }

  async function submitForm(): Promise<void> {
    const failedCount = hasFailedPhotos ? await photoImport.retryFailedPhotos() : 0;
    await form.handleSubmit(async (values) => {
      if (failedCount > 0 && !(await confirmSaveWithoutPhotos(failedCount))) return;
      saveMutation.mutate(values, { onSuccess: () => announceMove(values.date) });
    })();
  }

  async function confirmDeletion(): Promise<void> {
    const hasPhotos = edit.baseValues.photos.length > 0 || form.getValues('photos').length > 0;
    const choice = await showDialog({
      title: t`Delete this entry?`,
      message: hasPhotos
        ? t`The entry and its photos will be deleted from this phone. This can’t be undone.`
        : t`It will be deleted from this phone. This can’t be undone.`,
      actions: [{ label: t`Delete`, value: 'delete', variant: 'danger' }],
    });
    if (choice === null) return;
    deleteMutation.mutate(undefined, {
      onError: (error) => showToast(formatFailure(t`The entry couldn’t be deleted.`, error)),
    });
  }

  return (
    <>
      <ScreenHeader title={edit.isEntryStored ? t`Edit entry` : t`New entry`} exit="close" />
      <ScrollContent>
        {edit.draftStatus !== 'none' && <DraftNoticeCard draftStatus={edit.draftStatus} />}
        <Card>
          <Controller
            control={form.control}
            name="date"
            render={({ field, fieldState }) => (
              <RecordDateField
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </Card>
        <DiaryTextFields form={form} />
        <DiaryPhotosField form={form} photoImport={photoImport} />
        <BookExclusionField form={form} />
        {edit.isEntryStored && (
          <Button label={t`Delete entry`} variant="dangerText" onPress={() => void confirmDeletion()} />
        )}
      </ScrollContent>
      <DiarySaveFooter
        form={form}
        draftError={draftError}
        saveError={saveMutation.error}
        isBusy={isImporting || saveMutation.isPending}
        onSave={() => void submitForm()}
      />
    </>
  );
}

export function DiaryEditorScreen(props: DiaryEditorScreenProps): ReactElement {
  const { entryId, date } = props.route.params;
  const editQuery = useDiaryEdit(entryId, date);
  if (!editQuery.data) return <DiaryFallback title={t`Diary`} query={editQuery} />;
  return <DiaryEditor edit={editQuery.data} {...props} />;
}
