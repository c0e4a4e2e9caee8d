import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { PhotoPrints } from '@/src/components/diary/PhotoPrints';
import { FieldError } from '@/src/components/fields/FieldError';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ActionFooter } from '@/src/components/layout/ActionFooter';
import { StatusView } from '@/src/components/status/StatusView';
import { TaskProgressView } from '@/src/components/status/TaskProgressView';
import type { PhotoKind } from '@/src/shared/diary/diaryRecords';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import { useDiscardGuard } from '@/src/shared/hooks/useDiscardGuard';
import { useImportReview } from '@/src/shared/importByDate/useImportReview';
import { usePickedPhotos, type PickedPhotos } from '@/src/shared/importByDate/usePickedPhotos';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { MAX_SELECTION_COUNT } from '@/src/shared/services/photoServices';
import { DateChoiceStep } from './DateChoiceStep';
import { DayReviewStep } from './DayReviewStep';
import { ImportResultStep } from './ImportResultStep';

interface ImportStepsProps extends PickedPhotos {
  defaultKind: PhotoKind;
  onPickAgain: () => void;
}

function ImportSteps({ candidates, skippedCount, defaultKind, onPickAgain }: ImportStepsProps): ReactElement {
  const review = useImportReview(candidates, defaultKind);
  const { task, counts } = review;
  const [isChoosingDates, setIsChoosingDates] = useState(review.days.length === 0 && candidates.length > 0);
  const isFinished = task.result === 'finished' || candidates.length === 0;
  useDiscardGuard(!isFinished && !task.isRunning && counts.added === 0);

  if (isChoosingDates) return <DateChoiceStep review={review} onClose={() => setIsChoosingDates(false)} />;
  if (!isFinished && !task.isRunning)
    return (
      <DayReviewStep
        review={review}
        skippedCount={skippedCount}
        onChooseDates={() => setIsChoosingDates(true)}
      />
    );
  return (
    <>
      <ScreenHeader title={t`Add photos by date`} exit="close" />
      {isFinished ? (
        <ImportResultStep counts={counts} skippedCount={skippedCount} onPickAgain={onPickAgain} />
      ) : (
        <TaskProgressView title={t`Adding your photos`} percent={task.percent ?? 0} onCancel={task.cancel} />
      )}
    </>
  );
}

/** Picks photos from the library, and stores each in an entry of the day on which it was taken. */
export function ImportByDateScreen({ route }: RootScreenProps<'ImportByDate'>): ReactElement {
  const { data: pickedPhotos, error, isPending, submittedAt, mutate } = usePickedPhotos();
  const pickPhotos = (): void => mutate();

  if (pickedPhotos)
    return (
      <ImportSteps
        key={submittedAt}
        {...pickedPhotos}
        defaultKind={route.params?.photoKind ?? 'other'}
        onPickAgain={pickPhotos}
      />
    );
  return (
    <>
      <ScreenHeader title={t`Add photos by date`} exit="close" />
      <StatusView
        illustration={<PhotoPrints backIcon="calendar-blank-outline" frontIcon="image-multiple-outline" />}
        title={isPending ? t`Fetching your photos` : t`Fill in your diary`}
        message={
          isPending
            ? t`Photos that are in the cloud can take a while.`
            : t`Choose up to ${MAX_SELECTION_COUNT} photos. Each goes to the day you took it, without its location.`
        }
      />
      <ActionFooter>
        <FieldError message={error && formatFailure(t`The photos couldn’t be opened.`, error)} />
        <Button
          label={t`Choose photos`}
          icon="image-multiple-outline"
          isBusy={isPending}
          onPress={pickPhotos}
        />
      </ActionFooter>
    </>
  );
}
