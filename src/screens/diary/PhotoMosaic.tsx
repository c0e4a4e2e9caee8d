import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MorePhotosOverlay } from '@/src/components/diary/MorePhotosOverlay';
import { StoredPhoto } from '@/src/components/diary/StoredPhoto';
import type { SummaryPhoto } from '@/src/shared/diary/diarySummary';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { layOutMosaic } from './mosaicLayout';

interface PhotoMosaicProps {
  photos: SummaryPhoto[];
}

/** An entry's first photos, as wide as its card. An ultrasound is never cropped. */
export function PhotoMosaic({ photos }: PhotoMosaicProps): ReactElement {
  const { colors } = useTheme();
  const { aspectRatio, columns, hiddenCount } = layOutMosaic(photos);
  return (
    <View style={[styles.mosaic, { aspectRatio }]}>
      {columns.map((column, index) => (
        <View key={index} style={[styles.column, { flex: column.relativeWidth }]}>
          {column.photos.map(({ fileName, kind }) => (
            <View
              key={fileName}
              style={[
                styles.tile,
                { backgroundColor: kind === 'ultrasound' ? colors.photoBackdrop : colors.surfaceTint },
              ]}
            >
              <StoredPhoto fileName={fileName} contentFit={kind === 'ultrasound' ? 'contain' : 'cover'} />
            </View>
          ))}
        </View>
      ))}
      <MorePhotosOverlay hiddenCount={hiddenCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: 'row', gap: SPACING.xxs },
  column: { gap: SPACING.xxs },
  tile: { flex: 1 },
});
