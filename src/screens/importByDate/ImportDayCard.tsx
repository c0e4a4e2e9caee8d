import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from '@/src/components/buttons/playSelectionHaptic';
import { PressableView } from '@/src/components/buttons/PressableView';
import { Card } from '@/src/components/cards/Card';
import { PhotoKindButton } from '@/src/components/diary/PhotoKindButton';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import { Badge } from '@/src/components/text/Badge';
import { Icon } from '@/src/components/text/Icon';
import { formatShortDate } from '@/src/shared/dates/dateText';
import { formatSpokenEntryDate } from '@/src/shared/diary/diaryLabels';
import { MAX_PHOTOS_PER_ENTRY, PHOTO_TYPE, type PhotoKind } from '@/src/shared/diary/diaryRecords';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import type { ImportDay } from '@/src/shared/importByDate/importCandidates';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/shared/theme/metrics';
import { PickedThumbnail } from './PickedThumbnail';

/** Two rows. The limit bounds the originals that are decoded at once. */
const MAX_THUMBNAIL_COUNT = 8;
const CELL_PADDING = 3;

interface ImportDayCardProps {
  day: ImportDay;
  onIncludedChange: (isIncluded: boolean) => void;
  onKindChange: (kind: PhotoKind) => void;
}

export function ImportDayCard({ day, onIncludedChange, onKindChange }: ImportDayCardProps): ReactElement {
  const { date, uris, kind, isIncluded } = day;
  const pregnancy = usePregnancy();
  const shortDate = formatShortDate(date);
  return (
    <Card style={styles.card}>
      <Row style={styles.heading}>
        <PressableView
          role="checkbox"
          aria-checked={isIncluded}
          aria-label={joinLabels(formatSpokenEntryDate(pregnancy, date), PHOTO_TYPE.formatCount(uris.length))}
          onPress={() => {
            playSelectionHaptic();
            onIncludedChange(!isIncluded);
          }}
          style={styles.checkbox}
        >
          <Icon
            name={isIncluded ? 'check-circle' : 'checkbox-blank-circle-outline'}
            color={isIncluded ? 'accent' : 'textSecondary'}
          />
          <Row style={styles.date}>
            <Badge label={formatWeekLabel(pregnancy, date)} />
            <AppText variant="caption" color="textSecondary">
              {shortDate}
            </AppText>
          </Row>
        </PressableView>
        <PhotoKindButton label={t`Type for ${shortDate}`} kind={kind} onChange={onKindChange} />
      </Row>
      <View style={[styles.grid, !isIncluded && styles.excluded]}>
        {uris.slice(0, MAX_THUMBNAIL_COUNT).map((uri, index) => (
          <View key={uri} style={styles.cell}>
            <PickedThumbnail
              uri={uri}
              hiddenCount={index === MAX_THUMBNAIL_COUNT - 1 ? uris.length - MAX_THUMBNAIL_COUNT : 0}
            />
          </View>
        ))}
      </View>
      {uris.length > MAX_PHOTOS_PER_ENTRY && (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {t`Every ${MAX_PHOTOS_PER_ENTRY} photos become one entry.`}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs },
  heading: { rowGap: 0 },
  checkbox: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  date: { flexShrink: 1, rowGap: SPACING.xxs },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -CELL_PADDING,
    marginBottom: -CELL_PADDING,
  },
  excluded: { opacity: 0.35 },
  cell: { width: '25%', padding: CELL_PADDING },
  note: { marginTop: SPACING.md },
});
