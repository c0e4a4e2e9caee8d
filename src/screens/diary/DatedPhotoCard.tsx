import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { StoredPhoto } from '@/src/components/diary/StoredPhoto';
import { AppText } from '@/src/components/text/AppText';
import { formatShortDate } from '@/src/shared/dates/dateText';
import type { DatedPhoto } from '@/src/shared/diary/diaryPhotos';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface DatedPhotoCardProps {
  photo: DatedPhoto;
}

/** A whole, uncropped photo above its week label and date. */
export function DatedPhotoCard({ photo: { fileName, kind, date } }: DatedPhotoCardProps): ReactElement {
  const { colors } = useTheme();
  const pregnancy = usePregnancy();
  const frameStyle =
    kind === 'ultrasound'
      ? { aspectRatio: 4 / 3, backgroundColor: colors.photoBackdrop }
      : { aspectRatio: 3 / 4, backgroundColor: colors.surfaceTint };
  return (
    <Card style={styles.card}>
      <View style={[styles.frame, frameStyle]}>
        <StoredPhoto fileName={fileName} contentFit="contain" />
      </View>
      <View style={styles.caption}>
        <AppText variant="heading" maxScale={1.2}>
          {formatWeekLabel(pregnancy, date)}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxScale={1.5}>
          {formatShortDate(date)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs, padding: 6 },
  frame: { borderRadius: RADIUS.thumbnail, overflow: 'hidden' },
  caption: { paddingHorizontal: 6, paddingVertical: SPACING.xs },
});
