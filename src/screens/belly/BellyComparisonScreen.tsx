import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/src/components/buttons/IconButton';
import { Card } from '@/src/components/cards/Card';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { StatusView } from '@/src/components/status/StatusView';
import { Footnote } from '@/src/components/text/Footnote';
import { findSameWeekPhoto, getPhotoAge, isTakenInPregnancy } from '@/src/shared/belly/bellyPhotos';
import { useBellyPhotos } from '@/src/shared/belly/useBellyPhotos';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { BellyPairPanel } from './BellyPairPanel';
import { PhotoChoiceStrip } from './PhotoChoiceStrip';
import { PregnancyChips } from './PregnancyChips';

/** What the user has chosen. Each missing id has a default. */
interface Selection {
  pregnancyId?: string;
  leftPhotoId?: string;
  rightPhotoId?: string;
}

/** Two belly photos: the first and the latest, or the same week of an earlier pregnancy and of this one. */
export function BellyComparisonScreen(): ReactElement {
  const navigation = useRootNavigation();
  const { arePhotosVisible } = usePregnancyPolicy();
  const photosQuery = useBellyPhotos();
  const { photos = [], earlierSeries = [] } = photosQuery.data ?? {};
  const [selection, setSelection] = useState<Selection>({});
  const series = earlierSeries.find(({ pregnancy }) => pregnancy.id === selection.pregnancyId);
  const leftPhotos = series?.photos ?? photos;
  const rightPhoto = photos.find(({ id }) => id === selection.rightPhotoId) ?? photos.at(-1);
  const defaultLeftPhoto = series && rightPhoto ? findSameWeekPhoto(leftPhotos, rightPhoto) : photos[0];
  const leftPhoto = leftPhotos.find(({ id }) => id === selection.leftPhotoId) ?? defaultLeftPhoto;
  if (!leftPhoto || !rightPhoto) {
    return (
      <>
        <ScreenHeader title={t`Side by side`} exit="back" />
        {photosQuery.data ? (
          <StatusView
            illustration={<IconMedallion icon="compare" />}
            title={t`No photos here`}
            message={t`Add belly photos to your diary to see two of them side by side.`}
          />
        ) : (
          <QueryFallback query={photosQuery} />
        )}
      </>
    );
  }

  const { week } = getPhotoAge(rightPhoto);
  const isWeekMissing =
    series &&
    leftPhoto === defaultLeftPhoto &&
    isTakenInPregnancy(rightPhoto) &&
    getPhotoAge(leftPhoto).week !== week;

  function selectRightPhoto(rightPhotoId: string): void {
    // The earlier pregnancy follows to the same week.
    setSelection({ ...selection, rightPhotoId, leftPhotoId: series ? undefined : selection.leftPhotoId });
  }

  return (
    <>
      <ScreenHeader
        title={t`Side by side`}
        exit="back"
        actions={
          arePhotosVisible && (
            <IconButton
              icon="export-variant"
              label={t`Share as a picture`}
              onPress={() =>
                navigation.navigate('ShareComparison', {
                  leftPhotoId: leftPhoto.id,
                  rightPhotoId: rightPhoto.id,
                })
              }
            />
          )
        }
      >
        {arePhotosVisible && earlierSeries.length > 0 && (
          <PregnancyChips
            earlierPregnancies={earlierSeries.map(({ pregnancy }) => pregnancy)}
            selectedId={leftPhoto.pregnancy.id}
            onSelect={(pregnancyId) => setSelection({ pregnancyId, rightPhotoId: selection.rightPhotoId })}
          />
        )}
      </ScreenHeader>
      <ScrollContent>
        <BellyPairPanel leftPhoto={leftPhoto} rightPhoto={rightPhoto} />
        <Card>
          <PhotoChoiceStrip
            key={leftPhoto.pregnancy.id}
            label={t`Left photo`}
            photos={leftPhotos}
            selectedPhoto={leftPhoto}
            onSelect={(leftPhotoId) => setSelection({ ...selection, leftPhotoId })}
          />
          <PhotoChoiceStrip
            label={t`Right photo`}
            photos={photos}
            selectedPhoto={rightPhoto}
            onSelect={selectRightPhoto}
          />
        </Card>
        {isWeekMissing && (
          <Footnote text={t`You have no photo from week ${week} that time, so this is the closest.`} />
        )}
      </ScrollContent>
    </>
  );
}
