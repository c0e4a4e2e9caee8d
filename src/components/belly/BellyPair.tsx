import { t } from '@lingui/core/macro';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoredPhoto } from '@/src/components/diary/StoredPhoto';
import { AppText } from '@/src/components/text/AppText';
import type { BellyPhoto } from '@/src/shared/belly/bellyPhotos';
import { formatMediumDate } from '@/src/shared/dates/dateText';
import { formatSpokenEntryDate } from '@/src/shared/diary/diaryLabels';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface BellyPairProps {
  leftPhoto: BellyPhoto;
  rightPhoto: BellyPhoto;
  PhotoComponent?: ComponentType<{ fileName: string; contentFit: 'cover' | 'contain' }>;
}

/** Two photos above their weeks and dates, for the night panel. A portrait photo fills its frame, and others stay whole. */
export function BellyPair({
  leftPhoto,
  rightPhoto,
  PhotoComponent = StoredPhoto,
}: BellyPairProps): ReactElement {
  const { colors } = useTheme();
  const leftDate = formatSpokenEntryDate(leftPhoto.pregnancy, leftPhoto.date);
  const rightDate = formatSpokenEntryDate(rightPhoto.pregnancy, rightPhoto.date);
  const sides = [
    { label: t`Left: ${leftDate}`, photo: leftPhoto },
    { label: t`Right: ${rightDate}`, photo: rightPhoto },
  ];

  return (
    <View style={styles.pair}>
      {sides.map(({ label, photo: { fileName, width, height, pregnancy, date } }, index) => (
        <View key={index} accessible role="img" aria-label={label} style={styles.side}>
          <View style={[styles.frame, { backgroundColor: colors.panelTrack }]}>
            <PhotoComponent fileName={fileName} contentFit={height > width ? 'cover' : 'contain'} />
          </View>
          <AppText variant="heading" color="onPanel" align="center" maxScale={1.3}>
            {formatWeekLabel(pregnancy, date)}
          </AppText>
          <AppText variant="caption" color="onPanelSecondary" align="center" maxScale={1.5}>
            {formatMediumDate(date)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: SPACING.sm },
  side: { flex: 1 },
  frame: { aspectRatio: 0.7, marginBottom: SPACING.sm, overflow: 'hidden', borderRadius: RADIUS.card },
});
