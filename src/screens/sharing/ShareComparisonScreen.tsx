import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BellyPair } from '@/src/components/belly/BellyPair';
import { AppText } from '@/src/components/text/AppText';
import { formatPairTitle, formatSpokenPair } from '@/src/shared/belly/bellyText';
import { useBellyPhotos } from '@/src/shared/belly/useBellyPhotos';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { NoPictureView } from './NoPictureView';
import { PicturePhoto } from './PicturePhoto';
import { SharePictureView } from './SharePictureView';

export function ShareComparisonScreen({ route }: RootScreenProps<'ShareComparison'>): ReactElement {
  const { arePhotosVisible } = usePregnancyPolicy();
  const photosQuery = useBellyPhotos();
  const { photos = [], earlierSeries = [] } = photosQuery.data ?? {};
  const allPhotos = [...photos, ...earlierSeries.flatMap((series) => series.photos)];
  const leftPhoto = allPhotos.find(({ id }) => id === route.params.leftPhotoId);
  const rightPhoto = allPhotos.find(({ id }) => id === route.params.rightPhotoId);

  if (!arePhotosVisible || !leftPhoto || !rightPhoto) return <NoPictureView query={photosQuery} />;
  return (
    <SharePictureView
      title={t`Share side by side`}
      fileName="side-by-side.jpg"
      description={formatSpokenPair(leftPhoto, rightPhoto)}
      picture={
        <>
          <AppText variant="title" color="onPanel" align="center" style={styles.title}>
            {formatPairTitle(leftPhoto, rightPhoto)}
          </AppText>
          <BellyPair leftPhoto={leftPhoto} rightPhoto={rightPhoto} PhotoComponent={PicturePhoto} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.lg, marginBottom: SPACING.xl },
});
