import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Card } from '@/src/components/cards/Card';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { AppText } from '@/src/components/text/AppText';
import { Footnote } from '@/src/components/text/Footnote';
import { findLatestPhoto, type BellyPhoto } from '@/src/shared/belly/bellyPhotos';
import { useBellyDraft } from '@/src/shared/belly/useBellyDraft';
import { useToday } from '@/src/shared/dates/useToday';
import type { DiaryEdit } from '@/src/shared/diary/loadDiaryEdit';
import { BellyDraftFooter } from './BellyDraftFooter';
import { BellyPairPanel } from './BellyPairPanel';
import { BellyPhotoPanel } from './BellyPhotoPanel';
import { FirstPhotoPanel } from './FirstPhotoPanel';
import { PhotoChoiceStrip } from './PhotoChoiceStrip';

function formatPhotoNumber(index: number): string {
  const photoNumber = index + 1;
  return t`Photo ${photoNumber}`;
}

interface BellyDraftViewProps {
  edit: DiaryEdit;
  storedPhotos: BellyPhoto[];
  onSaved: (photo: BellyPhoto) => void;
}

/** Shows the pose to match, and then the new photo beside the last one until it is saved. */
export function BellyDraftView({ edit, storedPhotos, onSaved }: BellyDraftViewProps): ReactElement {
  const today = useToday();
  const draft = useBellyDraft(edit, onSaved);
  const { newPhotos, selectedPhoto } = draft;
  const otherPhotos = storedPhotos.filter(({ entryId }) => entryId !== edit.entryId);
  const lastPhoto = findLatestPhoto(otherPhotos, selectedPhoto?.date ?? today);

  return (
    <>
      {selectedPhoto ? (
        <ScrollContent>
          {lastPhoto ? (
            <BellyPairPanel leftPhoto={lastPhoto} rightPhoto={selectedPhoto} />
          ) : (
            <BellyPhotoPanel title={t`Your new photo`} photo={selectedPhoto} />
          )}
          {selectedPhoto.date !== today && (
            <Footnote text={t`It goes into your diary on the day it was taken.`} />
          )}
          {newPhotos.length > 1 ? (
            <Card>
              <PhotoChoiceStrip
                label={t`Choose the one to keep`}
                photos={newPhotos}
                selectedPhoto={selectedPhoto}
                onSelect={draft.selectPhoto}
                formatCaption={formatPhotoNumber}
              />
            </Card>
          ) : (
            <Footnote text={t`Not quite right? Retake it, then choose the one you like.`} />
          )}
        </ScrollContent>
      ) : (
        <ScrollContent>
          {lastPhoto ? <BellyPhotoPanel title={t`Your last photo`} photo={lastPhoto} /> : <FirstPhotoPanel />}
          <AppText color="textSecondary" align="center">
            {lastPhoto
              ? t`Stand in the same spot and face the same way, so that only your belly changes.`
              : t`Stand sideways by a plain wall, in daylight. Next week this photo shows you the pose.`}
          </AppText>
        </ScrollContent>
      )}
      <BellyDraftFooter draft={draft} />
    </>
  );
}
