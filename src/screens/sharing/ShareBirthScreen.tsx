import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { CheckRow } from '@/src/components/fields/CheckRow';
import { ListRow } from '@/src/components/lists/ListRow';
import { useActiveBabies } from '@/src/shared/babies/useBabies';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { getBirthEntryId } from '@/src/shared/diary/birthEntry';
import { useDiaryEntry } from '@/src/shared/diary/useDiary';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import { buildAnnouncementText } from '@/src/shared/sharing/announcementText';
import { BirthAnnouncement } from './BirthAnnouncement';
import { NoPictureView } from './NoPictureView';
import { SharePictureView } from './SharePictureView';

export function ShareBirthScreen(): ReactElement {
  const navigation = useRootNavigation();
  const { id, endDate } = usePregnancy();
  const { isBirthVisible } = usePregnancyPolicy();
  const { weightUnit } = useSettings();
  const { uses24HourClock } = useLocalClock();
  const babies = useActiveBabies();
  const entryQuery = useDiaryEntry(getBirthEntryId(id));
  const [isPhotoShown, setPhotoShown] = useState(true);
  const [areFiguresShown, setFiguresShown] = useState(true);
  if (!isBirthVisible || endDate === null) return <NoPictureView />;
  if (entryQuery.data === undefined) return <NoPictureView query={entryQuery} />;

  const photo = entryQuery.data?.photos[0];
  const { heading, dateLine, figureLines } = buildAnnouncementText(babies, endDate, {
    weightUnit,
    uses24HourClock,
  });
  const shownFigureLines = areFiguresShown ? figureLines : [];

  return (
    <SharePictureView
      title={t`Share the news`}
      fileName="welcome.jpg"
      description={joinLabels(t`Welcome`, heading, dateLine, ...shownFigureLines)}
      picture={
        <BirthAnnouncement
          key={photo?.fileName}
          photoFileName={isPhotoShown ? photo?.fileName : undefined}
          heading={heading}
          dateLine={dateLine}
          figureLines={shownFigureLines}
        />
      }
    >
      {photo && <CheckRow title={t`Show the photo`} isChecked={isPhotoShown} onChange={setPhotoShown} />}
      {figureLines.length > 0 && (
        <CheckRow title={t`Show the birth details`} isChecked={areFiguresShown} onChange={setFiguresShown} />
      )}
      {(!photo || figureLines.length === 0) && (
        <ListRow
          icon="pencil-outline"
          title={t`Add a photo or details`}
          onPress={() => navigation.navigate('Birth')}
        />
      )}
    </SharePictureView>
  );
}
