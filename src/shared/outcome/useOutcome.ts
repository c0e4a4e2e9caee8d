import type { UseMutationResult } from '@tanstack/react-query';
import { APPOINTMENT_TYPE } from '@/src/shared/appointments/appointmentRecord';
import { APPOINTMENTS_KEY } from '@/src/shared/appointments/useAppointmentRecords';
import type { BabyFields } from '@/src/shared/babies/babyRecord';
import { saveBabies } from '@/src/shared/babies/babyRepository';
import { BABIES_KEY } from '@/src/shared/babies/useBabies';
import { deleteRow, runTransaction } from '@/src/shared/database/sql';
import { useStorageMutation } from '@/src/shared/database/useStorage';
import { saveVersionedRow } from '@/src/shared/database/versionedRows';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { getBirthEntryId } from '@/src/shared/diary/birthEntry';
import { ENTRY_TYPE } from '@/src/shared/diary/diaryRecords';
import { selectEntry } from '@/src/shared/diary/diaryRepository';
import { DIARY_KEY } from '@/src/shared/diary/useDiary';
import { updatePregnancy } from '@/src/shared/pregnancy/pregnancyRepository';
import { PREGNANCIES_KEY, usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useServices } from '@/src/shared/services/useServices';
import { upsertSettings } from '@/src/shared/settings/settingsRepository';
import { SETTINGS_KEY, useSaveSettings, useSettings } from '@/src/shared/settings/useSettings';
import { showSaveFailure } from '@/src/shared/stores/showSaveFailure';

interface BirthInput {
  endDate: IsoDate;
  babies: BabyFields[];
}

interface LossInput {
  endDate: IsoDate;
  deletedAppointmentIds: string[];
}

/** Records or changes the birth. A birth entry on the old date moves with it. */
export function useSaveBirth(): UseMutationResult<void, Error, BirthInput> {
  const { clock } = useServices();
  const pregnancy = usePregnancy();
  return useStorageMutation([PREGNANCIES_KEY, BABIES_KEY, DIARY_KEY], (database, { endDate, babies }) =>
    runTransaction(database, async () => {
      const now = clock.getNow();
      await updatePregnancy(database, pregnancy.id, { outcome: 'birth', endDate }, now);
      await saveBabies(database, babies, now);
      const entry = await selectEntry(database, getBirthEntryId(pregnancy.id));
      if (entry?.date !== pregnancy.endDate) return;
      const { photos, ...entryFields } = entry;
      await saveVersionedRow(database, ENTRY_TYPE, { ...entryFields, date: endDate }, now);
    }),
  );
}

/** A loss starts with its photos and baby weights hidden, also if an undone one had them shown. */
export function useSaveLoss(): UseMutationResult<void, Error, LossInput> {
  const { clock } = useServices();
  const { id } = usePregnancy();
  const revealedPregnancyIds = useSettings().revealedPregnancyIds.filter((revealedId) => revealedId !== id);
  return useStorageMutation(
    [SETTINGS_KEY, PREGNANCIES_KEY, APPOINTMENTS_KEY],
    (database, { endDate, deletedAppointmentIds }) =>
      runTransaction(database, async () => {
        await updatePregnancy(database, id, { outcome: 'ended', endDate }, clock.getNow());
        await upsertSettings(database, { revealedPregnancyIds });
        for (const appointmentId of deletedAppointmentIds)
          await deleteRow(database, APPOINTMENT_TYPE, appointmentId);
      }),
  );
}

/** Returns a function that shows or hides the photos and baby weights of the open loss. */
export function useSetRevealed(): (isRevealed: boolean) => void {
  const { id } = usePregnancy();
  const otherIds = useSettings().revealedPregnancyIds.filter((revealedId) => revealedId !== id);
  const { mutate: saveSettings } = useSaveSettings();
  return (isRevealed) =>
    saveSettings(
      { revealedPregnancyIds: isRevealed ? [...otherIds, id] : otherIds },
      { onError: showSaveFailure },
    );
}
