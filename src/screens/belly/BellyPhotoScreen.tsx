import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { StatusView } from '@/src/components/status/StatusView';
import type { BellyPhoto } from '@/src/shared/belly/bellyPhotos';
import { canComparePhotos, useBellyPhotos } from '@/src/shared/belly/useBellyPhotos';
import { isDateInRange, type IsoDate } from '@/src/shared/dates/calendarDate';
import { useToday } from '@/src/shared/dates/useToday';
import { useDiaryEdit } from '@/src/shared/diary/useDiary';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { getRecordDateRange } from '@/src/shared/pregnancy/gestation';
import { formatWeekAndMonth } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { BellyDraftView } from './BellyDraftView';
import { SavedPhotoView } from './SavedPhotoView';

interface NewPhotoStepProps {
  storedPhotos: BellyPhoto[];
  onSaved: (photo: BellyPhoto) => void;
}

function NewPhotoStep(props: NewPhotoStepProps): ReactElement {
  const editQuery = useDiaryEdit();
  return editQuery.data ? (
    <BellyDraftView edit={editQuery.data} {...props} />
  ) : (
    <QueryFallback query={editQuery} />
  );
}

function WeeklyPhotoSteps(): ReactElement {
  const today = useToday();
  const photosQuery = useBellyPhotos();
  const [lastSave, setLastSave] = useState<{ photoId: string; date: IsoDate } | null>(null);
  if (!photosQuery.data) return <QueryFallback query={photosQuery} />;

  const { photos } = photosQuery.data;
  // A screen that is still open on a later day, or whose photo was deleted in the editor, starts again.
  const savedPhoto = lastSave?.date === today && photos.find(({ id }) => id === lastSave.photoId);
  if (savedPhoto)
    return <SavedPhotoView photo={savedPhoto} canCompare={canComparePhotos(photosQuery.data)} />;
  return (
    <NewPhotoStep
      key={lastSave?.photoId}
      storedPhotos={photos}
      onSaved={({ id }) => setLastSave({ photoId: id, date: today })}
    />
  );
}

/** The weekly belly photo. An old reminder can open it when the weeks are no longer counted. */
export function BellyPhotoScreen(): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const { isCountdownVisible } = usePregnancyPolicy();
  const today = useToday();

  if (isCountdownVisible && isDateInRange(today, getRecordDateRange(pregnancy.dueDate))) {
    return (
      <>
        <ScreenHeader title={t`Belly photo`} overline={formatWeekAndMonth(pregnancy, today)} exit="close" />
        <WeeklyPhotoSteps />
      </>
    );
  }
  return (
    <>
      <ScreenHeader title={t`Photo`} exit="close" />
      <StatusView
        illustration={<IconMedallion icon="camera-outline" />}
        title={t`Keep a photo`}
        message={t`You can add a photo to your diary whenever you like.`}
      >
        <Button label={t`New entry`} onPress={() => navigation.replace('DiaryEditor', {})} />
      </StatusView>
    </>
  );
}
