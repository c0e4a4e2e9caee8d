import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { SaveFooter } from '@/src/components/fields/SaveFooter';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { RecordDateField } from '@/src/components/pregnancy/RecordDateField';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { Footnote } from '@/src/components/text/Footnote';
import { useActiveBabies, useBabyLabel } from '@/src/shared/babies/useBabies';
import { useStorage, useStorageMutation } from '@/src/shared/database/useStorage';
import { getDefaultDate } from '@/src/shared/dates/calendarDate';
import { useToday } from '@/src/shared/dates/useToday';
import { getBirthEntryId } from '@/src/shared/diary/birthEntry';
import { confirmSaveWithoutPhotos } from '@/src/shared/diary/confirmSaveWithoutPhotos';
import { insertPhoto } from '@/src/shared/diary/diaryForm';
import type { DiaryEdit } from '@/src/shared/diary/loadDiaryEdit';
import { DIARY_KEY, useDiaryEdit } from '@/src/shared/diary/useDiary';
import { useDiaryForm } from '@/src/shared/diary/useDiaryForm';
import { usePhotoImport } from '@/src/shared/diary/usePhotoImport';
import { createDateSchema } from '@/src/shared/forms/formRules';
import { useDiscardGuard } from '@/src/shared/hooks/useDiscardGuard';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import {
  createBabyInput,
  createBirthFormSchema,
  type BirthFormInput,
  type BirthFormOutput,
} from '@/src/shared/outcome/birthForm';
import { useSaveBirth } from '@/src/shared/outcome/useOutcome';
import { getBirthDateRange } from '@/src/shared/pregnancy/gestation';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import { BirthBabyFields } from './BirthBabyFields';
import { BirthPhotoField } from './BirthPhotoField';

interface BirthFormProps {
  /** The birth entry, whose draft keeps a new photo safe until Save. */
  edit: DiaryEdit;
}

function BirthForm({ edit }: BirthFormProps): ReactElement {
  const navigation = useRootNavigation();
  const storage = useStorage();
  const { dueDate, endDate: storedDate } = usePregnancy();
  const today = useToday();
  const { weightUnit } = useSettings();
  const babies = useActiveBabies();
  const getBabyLabel = useBabyLabel();
  const range = getBirthDateRange(dueDate, today);
  const { control, handleSubmit } = useForm<BirthFormInput, unknown, BirthFormOutput>({
    resolver: zodResolver(createBirthFormSchema(createDateSchema(range, storedDate), babies, weightUnit)),
    defaultValues: {
      endDate: storedDate ?? getDefaultDate(today, range),
      babies: babies.map((baby) => createBabyInput(baby, weightUnit)),
    },
  });
  const date = useController({ control, name: 'endDate' });
  const { isDirty, isSubmitting } = useFormState({ control });

  const entry = useDiaryForm(edit);
  const photoImport = usePhotoImport(entry.session, 'other');
  const photos = useWatch({ control: entry.form.control, name: 'photos' });
  const newPhoto = photos.length > edit.baseValues.photos.length ? photos.at(-1) : undefined;
  const entryMutation = useStorageMutation([DIARY_KEY], entry.session.saveEntry);
  const birthMutation = useSaveBirth();

  const hasChanges =
    isDirty || photos.length > edit.initialValues.photos.length || photoImport.failedPhotos.length > 0;
  useDiscardGuard(hasChanges && !birthMutation.isSuccess, () => {
    // A draft that was there before holds the birth story, and stays.
    if (edit.draftStatus === 'none') storage.runOperation(entry.session.discardDraft).catch(() => undefined);
  });

  // In an effect, so that the discard guard is already off.
  useEffect(() => {
    if (birthMutation.isSuccess) navigation.popTo('Tabs', { screen: 'Today' });
  }, [birthMutation.isSuccess, navigation]);

  async function saveBirth(values: BirthFormOutput): Promise<void> {
    const failedCount = photoImport.failedPhotos.length > 0 ? await photoImport.retryFailedPhotos() : 0;
    if (failedCount > 0 && !(await confirmSaveWithoutPhotos(failedCount))) return;
    const entryValues = entry.form.getValues();
    const latestPhoto = entryValues.photos.at(-1);
    if (!latestPhoto || entryValues.photos.length <= edit.baseValues.photos.length)
      return birthMutation.mutate(values);
    entryMutation.mutate(
      { ...entryValues, date: values.endDate, photos: insertPhoto(entryValues.photos, latestPhoto, 0) },
      { onSuccess: () => birthMutation.mutate(values) },
    );
  }

  return (
    <>
      <ScrollContent>
        <BirthPhotoField photoImport={photoImport} photo={newPhoto ?? photos[0]} photoCount={photos.length} />
        <Card>
          <RecordDateField
            label={t`Date of birth`}
            value={date.field.value}
            onChange={date.field.onChange}
            range={range}
            error={date.fieldState.error?.message}
            weekLabel={
              date.field.value && formatWeekLabel({ dueDate, endDate: null, outcome: null }, date.field.value)
            }
          />
        </Card>
        {babies.map(({ id, babyNumber }, index) => (
          <BirthBabyFields
            key={id}
            control={control}
            index={index}
            heading={babies.length > 1 ? getBabyLabel(babyNumber) : null}
          />
        ))}
        <Footnote text={t`The countdown stops on this day. You can change all of this later.`} />
      </ScrollContent>
      <SaveFooter
        onSave={() => void handleSubmit(saveBirth, () => Keyboard.dismiss())()}
        isBusy={
          isSubmitting || photoImport.progress !== null || entryMutation.isPending || birthMutation.isPending
        }
        saveError={entryMutation.error ?? birthMutation.error}
      />
    </>
  );
}

export function BirthScreen(): ReactElement {
  const { id, endDate } = usePregnancy();
  const today = useToday();
  const editQuery = useDiaryEdit(getBirthEntryId(id), endDate ?? today);

  return (
    <>
      <ScreenHeader title={t`The birth`} exit="back" />
      {editQuery.data ? <BirthForm edit={editQuery.data} /> : <QueryFallback query={editQuery} />}
    </>
  );
}
