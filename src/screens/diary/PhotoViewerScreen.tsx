import { t } from '@lingui/core/macro';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/src/components/buttons/IconButton';
import { AppText } from '@/src/components/text/AppText';
import { formatMediumDate } from '@/src/shared/dates/dateText';
import type { DatedPhoto } from '@/src/shared/diary/diaryPhotos';
import { useDatedPhotos } from '@/src/shared/diary/useDiary';
import { usePhotoPaging } from '@/src/shared/diary/usePhotoPaging';
import { useSharePhoto } from '@/src/shared/diary/useSharePhoto';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useTheme } from '@/src/shared/theme/useTheme';
import { DiaryFallback } from './DiaryFallback';
import { PagerControls } from './PagerControls';
import { PhotoHeader } from './PhotoHeader';
import { PhotoPager } from './PhotoPager';

type PhotoViewerScreenProps = RootScreenProps<'PhotoViewer'>;

function PhotoViewer({
  photos,
  navigation,
  route,
}: PhotoViewerScreenProps & { photos: DatedPhoto[] }): ReactElement {
  const { photoId, filter } = route.params;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const pregnancy = usePregnancy();
  const sharePhoto = useSharePhoto();
  const paging = usePhotoPaging(
    photos.length,
    photos.findIndex(({ id }) => id === photoId),
  );
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const photo = photos[paging.index];

  return (
    <View style={[styles.screen, { backgroundColor: colors.photoBackdrop }]}>
      <PhotoPager
        photos={photos}
        paging={paging}
        height={height}
        onPhotoPress={() => setAreControlsVisible(!areControlsVisible)}
      />
      {areControlsVisible && photo ? (
        <View style={[styles.controls, { paddingBottom: insets.bottom }]}>
          <PhotoHeader
            title={
              <>
                <AppText role="heading" variant="heading" color="onPhotoBackdrop" maxScale={1.2}>
                  {formatWeekLabel(pregnancy, photo.date)}
                </AppText>
                <AppText variant="caption" color="onPhotoBackdrop" maxScale={1.2}>
                  {formatMediumDate(photo.date)}
                </AppText>
              </>
            }
            actions={
              <>
                {'kind' in filter && (
                  <IconButton
                    icon="book-open-variant"
                    label={t`Open entry`}
                    onPress={() =>
                      navigation.push('DiaryEntry', { entryId: photo.entryId, photoId: photo.id })
                    }
                  />
                )}
                <IconButton
                  icon="export-variant"
                  label={t`Share photo`}
                  onPress={() => sharePhoto(photo.fileName)}
                />
              </>
            }
          />
          <PagerControls photos={photos} paging={paging} />
        </View>
      ) : (
        <StatusBar style="light" />
      )}
    </View>
  );
}

/** Photos on the whole screen. A tap hides or shows the controls. */
export function PhotoViewerScreen(props: PhotoViewerScreenProps): ReactElement {
  const photosQuery = useDatedPhotos(props.route.params.filter);
  if (!photosQuery.data?.length) return <DiaryFallback title={t`Photos`} query={photosQuery} />;
  return <PhotoViewer photos={photosQuery.data} {...props} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  controls: { position: 'absolute', inset: 0, justifyContent: 'space-between', pointerEvents: 'box-none' },
});
