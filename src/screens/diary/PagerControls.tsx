import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/src/components/buttons/IconButton';
import { Badge } from '@/src/components/text/Badge';
import type { DiaryPhoto } from '@/src/shared/diary/diaryRecords';
import { formatPhotoKind } from '@/src/shared/diary/photoKinds';
import type { PhotoPaging } from '@/src/shared/diary/usePhotoPaging';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { SPACING } from '@/src/shared/theme/metrics';

interface PagerControlsProps {
  photos: DiaryPhoto[];
  paging: PhotoPaging;
}

/** The current photo's type and position, between buttons that turn the page without a swipe. */
export function PagerControls({ photos, paging: { index, setIndex } }: PagerControlsProps): ReactElement {
  const kind = photos[index]?.kind;
  const hasPages = photos.length > 1;
  return (
    <View style={[styles.row, hasPages && styles.spread]}>
      {hasPages && (
        <IconButton
          icon="chevron-left"
          label={t`Previous photo`}
          isDisabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
      )}
      <Badge
        label={joinDetails(kind && formatPhotoKind(kind), hasPages && `${index + 1} / ${photos.length}`)}
        maxScale={1.4}
      />
      {hasPages && (
        <IconButton
          icon="chevron-right"
          label={t`Next photo`}
          isDisabled={index === photos.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    pointerEvents: 'box-none',
  },
  spread: { justifyContent: 'space-between' },
});
