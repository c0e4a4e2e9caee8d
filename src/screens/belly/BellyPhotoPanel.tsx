import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { NightPanel } from '@/src/components/cards/NightPanel';
import { StoredPhoto } from '@/src/components/diary/StoredPhoto';
import { AppText } from '@/src/components/text/AppText';
import type { BellyPhoto } from '@/src/shared/belly/bellyPhotos';
import { formatRelativeDate } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { formatSpokenEntryDate } from '@/src/shared/diary/diaryLabels';
import { joinDetails, joinLabels } from '@/src/shared/i18n/textFormat';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

/** The photo's greatest share of the window's height. */
const HEIGHT_FRACTION = 0.44;
/** The screen's and the panel's padding on both sides. */
const HORIZONTAL_INSET = 4 * SPACING.lg;

interface BellyPhotoPanelProps {
  title: string;
  photo: BellyPhoto;
}

/** One large photo, uncropped so that its framing can be matched. */
export function BellyPhotoPanel({ title, photo }: BellyPhotoPanelProps): ReactElement {
  const { fileName, width, height, pregnancy, date } = photo;
  const { colors } = useTheme();
  const today = useToday();
  const aspectRatio = width / height;
  const windowSize = useWindowDimensions();
  const frameWidth = Math.min(
    windowSize.width - HORIZONTAL_INSET,
    windowSize.height * HEIGHT_FRACTION * aspectRatio,
  );

  return (
    <NightPanel
      accessible
      role="img"
      tabIndex={0}
      aria-label={joinLabels(title, formatSpokenEntryDate(pregnancy, date))}
      style={styles.panel}
    >
      <View style={[styles.frame, { aspectRatio, width: frameWidth, backgroundColor: colors.panelTrack }]}>
        <StoredPhoto fileName={fileName} contentFit="contain" />
      </View>
      <View>
        <AppText variant="heading" color="onPanel" align="center">
          {title}
        </AppText>
        <AppText variant="caption" color="onPanelSecondary" align="center">
          {joinDetails(formatWeekLabel(pregnancy, date), formatRelativeDate(date, today))}
        </AppText>
      </View>
    </NightPanel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  frame: { overflow: 'hidden', borderRadius: RADIUS.card },
});
