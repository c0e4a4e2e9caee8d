import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { NightPanel } from '@/src/components/cards/NightPanel';
import { StoredPhoto } from '@/src/components/diary/StoredPhoto';
import type { BookFront } from '@/src/shared/book/Book';
import { getCoverTitleSize } from '@/src/shared/book/coverTitle';
import { CENTER_FRACTION, COVER_SVG } from '@/src/shared/book/illustrations';
import { PAGE_FORMAT } from '@/src/shared/book/pageFormat';
import type { DatedPhoto } from '@/src/shared/diary/diaryPhotos';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { LIGHT_PALETTE } from '@/src/shared/theme/palette';
import { PageIllustration, PageScaleContext, PageText, usePageScale } from './Page';

const PICTURE_SIZE = 330;
const MAX_TITLE_LINE_COUNT = 5;

interface CoverPictureProps {
  book: BookFront;
  photo: DatedPhoto | null;
}

/** An ultrasound is never cropped, and a quiet cover has no moons. */
function CoverPicture({ book, photo }: CoverPictureProps): ReactElement {
  if (photo && (book.isQuiet || photo.kind === 'ultrasound')) {
    const scale = Math.min(PICTURE_SIZE / photo.width, (PICTURE_SIZE - SPACING.xxl) / photo.height);
    return (
      <View style={[styles.frame, { width: photo.width * scale, height: photo.height * scale }]}>
        <StoredPhoto fileName={photo.fileName} contentFit="contain" />
      </View>
    );
  }
  return (
    <View>
      <PageIllustration svg={book.isQuiet ? book.emblem.svg : COVER_SVG} size={PICTURE_SIZE} />
      {photo && (
        <View style={styles.circle}>
          <StoredPhoto fileName={photo.fileName} contentFit="cover" />
        </View>
      )}
    </View>
  );
}

interface CoverPageProps extends CoverPictureProps {
  /** The view that an export captures as the book's cover. */
  ref?: Ref<View>;
}

/** It is laid out at the printed size and then scaled, so that a capture is sharp however small it is shown. */
export function CoverPage({ book, photo, ref }: CoverPageProps): ReactElement {
  const scale = usePageScale();
  const Background = book.isQuiet ? View : NightPanel;
  return (
    <View style={[styles.viewport, { width: PAGE_FORMAT.width * scale, height: PAGE_FORMAT.height * scale }]}>
      <View style={[styles.scaler, { transform: [{ scale }] }]}>
        <View ref={ref} collapsable={false} style={styles.sheet}>
          <Background style={styles.content}>
            <PageScaleContext value={1}>
              <CoverPicture book={book} photo={photo} />
              <PageText
                variant="display"
                size={getCoverTitleSize(book.title)}
                color={book.isQuiet ? 'textPrimary' : 'onPanel'}
                numberOfLines={MAX_TITLE_LINE_COUNT}
              >
                {book.title}
              </PageText>
              <PageText size={20} color={book.isQuiet ? 'textSecondary' : 'onPanelSecondary'}>
                {book.monthSpan}
              </PageText>
            </PageScaleContext>
          </Background>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  scaler: { position: 'absolute', top: 0, left: 0, transformOrigin: [0, 0, 0] },
  sheet: { width: PAGE_FORMAT.width, height: PAGE_FORMAT.height, backgroundColor: LIGHT_PALETTE.surfaceTint },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xxl,
    borderRadius: 0,
  },
  frame: { marginBottom: SPACING.xl, overflow: 'hidden', borderRadius: RADIUS.card },
  circle: {
    position: 'absolute',
    top: (PICTURE_SIZE * (1 - CENTER_FRACTION)) / 2,
    alignSelf: 'center',
    width: PICTURE_SIZE * CENTER_FRACTION,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: LIGHT_PALETTE.moonlight,
  },
});
