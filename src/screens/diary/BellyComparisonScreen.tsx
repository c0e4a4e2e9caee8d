import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { Row } from '@/src/components/layout/Row';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { Badge } from '@/src/components/text/Badge';
import { formatDateGap, formatSpokenEntryDate } from '@/src/shared/diary/diaryLabels';
import { useDatedPhotos } from '@/src/shared/diary/useDiary';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { DatedPhotoCard } from './DatedPhotoCard';
import { DiaryFallback } from './DiaryFallback';
import { PhotoChoiceStrip } from './PhotoChoiceStrip';

/** Any two belly photos, starting with the first and the latest. */
export function BellyComparisonScreen(): ReactElement {
  const pregnancy = usePregnancy();
  const photosQuery = useDatedPhotos({ kind: 'belly' });
  const photos = photosQuery.data ?? [];
  const [leftIndex, setLeftIndex] = useState(0);
  const [chosenRightIndex, setChosenRightIndex] = useState<number | null>(null);
  const rightIndex = chosenRightIndex ?? photos.length - 1;
  const leftPhoto = photos[leftIndex];
  const rightPhoto = photos[rightIndex];
  if (!leftPhoto || !rightPhoto) return <DiaryFallback title={t`Side by side`} query={photosQuery} />;

  return (
    <>
      <ScreenHeader title={t`Side by side`} exit="back" />
      <ScrollContent>
        <View style={styles.pair}>
          {[
            { side: t`Left`, photo: leftPhoto },
            { side: t`Right`, photo: rightPhoto },
          ].map(({ side, photo }) => (
            <View
              key={side}
              accessible
              role="img"
              aria-label={`${side}: ${formatSpokenEntryDate(pregnancy, photo.date)}`}
              style={styles.side}
            >
              <DatedPhotoCard photo={photo} />
            </View>
          ))}
        </View>
        <Row style={styles.gap}>
          <Badge label={formatDateGap(leftPhoto.date, rightPhoto.date)} />
        </Row>
        <Card>
          <PhotoChoiceStrip
            label={t`Left photo`}
            photos={photos}
            selectedIndex={leftIndex}
            onSelect={setLeftIndex}
          />
          <PhotoChoiceStrip
            label={t`Right photo`}
            photos={photos}
            selectedIndex={rightIndex}
            onSelect={setChosenRightIndex}
          />
        </Card>
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: SPACING.sm },
  side: { flex: 1 },
  gap: { justifyContent: 'center' },
});
