import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/src/components/buttons/Button';
import { IconButton } from '@/src/components/buttons/IconButton';
import { Card } from '@/src/components/cards/Card';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { RevealCard } from '@/src/components/pregnancy/RevealCard';
import type { DiaryEntryWithPhotos } from '@/src/shared/diary/diaryPhotos';
import { useDiaryEntry } from '@/src/shared/diary/useDiary';
import { usePhotoPaging } from '@/src/shared/diary/usePhotoPaging';
import { useSharePhoto } from '@/src/shared/diary/useSharePhoto';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { DiaryEntryText } from './DiaryEntryText';
import { DiaryFallback } from './DiaryFallback';
import { PagerControls } from './PagerControls';
import { PhotoHeader } from './PhotoHeader';
import { PhotoPager } from './PhotoPager';

/** Leaves the title and the first lines of the text in view. */
const PAGER_HEIGHT_FRACTION = 0.48;

type DiaryEntryScreenProps = RootScreenProps<'DiaryEntry'>;

function DiaryEntryView({
  entry,
  navigation,
  route,
}: DiaryEntryScreenProps & { entry: DiaryEntryWithPhotos }): ReactElement {
  const { entryId, photoId } = route.params;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { arePhotosVisible } = usePregnancyPolicy();
  const sharePhoto = useSharePhoto();
  const paging = usePhotoPaging(
    entry.photos.length,
    entry.photos.findIndex(({ id }) => id === photoId),
  );

  const editButton = (
    <Button
      label={t`Edit`}
      icon="pencil-outline"
      variant="secondary"
      isCompact
      onPress={() => navigation.navigate('DiaryEditor', { entryId })}
    />
  );
  const photo = entry.photos[paging.index];
  if (!photo || !arePhotosVisible) {
    return (
      <>
        <ScreenHeader title={t`Diary`} exit="back" actions={editButton} />
        <ScrollContent>
          {photo && <RevealCard />}
          <Card style={styles.page}>
            <DiaryEntryText entry={entry} />
          </Card>
        </ScrollContent>
      </>
    );
  }

  const openViewer = (): void =>
    navigation.navigate('PhotoViewer', { photoId: photo.id, filter: { entryId } });
  return (
    <>
      <PhotoHeader
        actions={
          <>
            <IconButton icon="arrow-expand" label={t`Show full screen`} onPress={openViewer} />
            <IconButton
              icon="export-variant"
              label={t`Share photo`}
              onPress={() => sharePhoto(photo.fileName)}
            />
            {editButton}
          </>
        }
      />
      <ScrollView
        bounces={false}
        scrollEnabled={!paging.isZoomed}
        style={{ backgroundColor: colors.photoBackdrop }}
        contentContainerStyle={styles.content}
      >
        <PhotoPager
          photos={entry.photos}
          paging={paging}
          height={Math.round(height * PAGER_HEIGHT_FRACTION)}
          onPhotoPress={openViewer}
        />
        <PagerControls photos={entry.photos} paging={paging} />
        <View
          style={[
            styles.page,
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.xl },
          ]}
        >
          <DiaryEntryText entry={entry} />
        </View>
      </ScrollView>
    </>
  );
}

export function DiaryEntryScreen(props: DiaryEntryScreenProps): ReactElement {
  const entryQuery = useDiaryEntry(props.route.params.entryId);
  if (!entryQuery.data) return <DiaryFallback title={t`Diary`} query={entryQuery} />;
  return <DiaryEntryView entry={entryQuery.data} {...props} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  page: { gap: SPACING.sm, padding: SPACING.xl },
  sheet: { flexGrow: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
});
