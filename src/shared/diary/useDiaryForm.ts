import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useStorage } from '@/src/shared/database/useStorage';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useServices } from '@/src/shared/services/useServices';
import { createDiaryEditSession, type DiaryEditSession } from './DiaryEditSession';
import { createDiaryFormSchema, type DiaryFormValues, type EntryValues } from './diaryForm';
import type { DiaryEdit } from './loadDiaryEdit';
import { DRAFTS_KEY } from './useDiary';

export type DiaryFormHandle = UseFormReturn<DiaryFormValues, unknown, EntryValues>;

interface DiaryForm {
  form: DiaryFormHandle;
  session: DiaryEditSession;
  hasChanges: boolean;
  /** Set if the last write of the draft failed, so the changes would not survive a kill. */
  draftError: Error | null;
}

/** The editor's form. Each change is written to the draft at once, without rendering the caller. */
export function useDiaryForm(edit: DiaryEdit): DiaryForm {
  const { baseValues, initialValues } = edit;
  const services = useServices();
  const storage = useStorage();
  const queryClient = useQueryClient();
  const { dueDate } = usePregnancy();
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createDiaryFormSchema(dueDate, baseValues.date)),
  });
  const [session] = useState(() =>
    createDiaryEditSession(services, edit, {
      getValues: () => ({ ...form.getValues() }),
      setPhotos(photos) {
        form.setValue('photos', photos);
        form.clearErrors('body');
      },
    }),
  );
  const [hasChanges, setHasChanges] = useState(session.hasChanges(initialValues));
  const [draftError, setDraftError] = useState<Error | null>(null);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          setHasChanges(session.hasChanges(values));
          storage.runOperation(session.writeDraft).then(
            () => setDraftError(null),
            // Keeping the first error saves a render for each keystroke.
            (error: Error) => setDraftError((previous) => previous ?? error),
          );
        },
      }),
    [form, session, storage],
  );

  useEffect(
    () => () => {
      // The next launch deletes whatever a failed cleanup leaves.
      const operations = [session.writeDraft, session.cleanUpFiles].map((step) => storage.runOperation(step));
      void Promise.allSettled(operations);
      void queryClient.invalidateQueries({ queryKey: DRAFTS_KEY });
    },
    [queryClient, session, storage],
  );

  return { form, session, hasChanges, draftError };
}
