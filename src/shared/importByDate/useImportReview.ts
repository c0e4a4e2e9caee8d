import { t } from '@lingui/core/macro';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useStorage } from '@/src/shared/database/useStorage';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import type { PhotoKind } from '@/src/shared/diary/diaryRecords';
import { clearPhotoCache } from '@/src/shared/diary/photoCache';
import { DIARY_KEY } from '@/src/shared/diary/useDiary';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useServices } from '@/src/shared/services/useServices';
import { useCancelableTask, type CancelableTask } from '@/src/shared/tasks/useCancelableTask';
import { groupByDay, type DayChoices, type ImportCandidate, type ImportDay } from './importCandidates';
import { importDays, type PhotoOutcome } from './importDays';

export interface ImportReview {
  /** The photos that have not been imported yet. */
  candidates: ImportCandidate[];
  days: ImportDay[];
  /** Totals over every run of `task`, which starts again after a cancel or an error. */
  counts: Record<PhotoOutcome, number>;
  task: CancelableTask<ImportDay[], 'finished'>;
  assignDate: (uris: string[], date: IsoDate) => void;
  changeDays: (dates: IsoDate[], changes: Partial<DayChoices>) => void;
}

/** The user's choices about `initialCandidates`, and the task that imports them. */
export function useImportReview(initialCandidates: ImportCandidate[], defaultKind: PhotoKind): ImportReview {
  const services = useServices();
  const storage = useStorage();
  const queryClient = useQueryClient();
  const pregnancyId = usePregnancy().id;
  const [candidates, setCandidates] = useState(initialCandidates);
  const [changesByDate, setChangesByDate] = useState<Record<IsoDate, Partial<DayChoices>>>({});
  const [counts, setCounts] = useState({ added: 0, unreadable: 0 });

  function recordOutcome(uri: string, outcome: PhotoOutcome): void {
    setCandidates((previous) => previous.filter((candidate) => candidate.uri !== uri));
    setCounts((previous) => ({ ...previous, [outcome]: previous[outcome] + 1 }));
  }

  const task = useCancelableTask(
    async (days: ImportDay[], control) => {
      await importDays({ ...services, storage, pregnancyId }, days, control, recordOutcome).finally(() =>
        queryClient.invalidateQueries({ queryKey: DIARY_KEY }),
      );
      // After a cancel by unmounting, the cache can already belong to another screen.
      if (!control.signal.aborted) clearPhotoCache(services.fileSystem);
      return 'finished' as const;
    },
    t`Stopped. The photos added so far are in your diary.`,
  );

  return {
    candidates,
    days: groupByDay(candidates, (date) => ({ kind: defaultKind, isIncluded: true, ...changesByDate[date] })),
    counts,
    task,
    assignDate: (uris, date) =>
      setCandidates((previous) =>
        previous.map((candidate) => (uris.includes(candidate.uri) ? { ...candidate, date } : candidate)),
      ),
    changeDays: (dates, changes) =>
      setChangesByDate((previous) => ({
        ...previous,
        ...Object.fromEntries(dates.map((date) => [date, { ...previous[date], ...changes }])),
      })),
  };
}
