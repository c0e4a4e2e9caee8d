import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { Card } from '@/src/components/cards/Card';
import { PhotoThumbnail } from '@/src/components/diary/PhotoThumbnail';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import { Badge } from '@/src/components/text/Badge';
import { formatRowCount } from '@/src/shared/database/RecordType';
import { formatShortDate } from '@/src/shared/dates/dateText';
import { formatDiaryTitle, formatSpokenEntryDate } from '@/src/shared/diary/diaryLabels';
import { PHOTO_TYPE } from '@/src/shared/diary/diaryRecords';
import type { DiarySummary } from '@/src/shared/diary/diarySummary';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface DiaryEntryCardProps {
  summary: DiarySummary;
}

export function DiaryEntryCard({ summary }: DiaryEntryCardProps): ReactElement {
  const { id, date, excerpt, photoCount, thumbnailFileName } = summary;
  const { isLargeText } = useTheme();
  const pregnancy = usePregnancy();
  const navigation = useRootNavigation();
  const hasTitle = summary.title.trim() !== '';
  const title = formatDiaryTitle(summary);
  const labelParts = [title, formatSpokenEntryDate(pregnancy, date)];
  if (photoCount > 0) labelParts.push(formatRowCount(PHOTO_TYPE, photoCount));
  return (
    <PressableView
      aria-label={joinLabels(...labelParts)}
      onPress={() => navigation.navigate('DiaryEntry', { entryId: id })}
    >
      <Card style={styles.card}>
        <View style={styles.thumbnail}>
          <PhotoThumbnail fileName={thumbnailFileName} size={isLargeText ? 72 : 92} />
          {photoCount > 1 && (
            <View style={styles.photoCount}>
              <Badge label={`+${photoCount - 1}`} maxScale={1} />
            </View>
          )}
        </View>
        <View style={styles.text}>
          <Row style={styles.dateRow}>
            <Badge label={formatWeekLabel(pregnancy, date)} />
            <AppText variant="caption" color="textSecondary">
              {formatShortDate(date)}
            </AppText>
          </Row>
          {(hasTitle || !excerpt) && (
            <AppText variant="label" numberOfLines={isLargeText ? 2 : 1}>
              {title}
            </AppText>
          )}
          {excerpt !== '' && (
            <AppText
              variant={hasTitle ? 'caption' : 'body'}
              color={hasTitle ? 'textSecondary' : 'textPrimary'}
              numberOfLines={2}
            >
              {excerpt}
            </AppText>
          )}
        </View>
      </Card>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACING.md },
  thumbnail: { alignSelf: 'flex-start' },
  photoCount: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
  text: { flex: 1, gap: SPACING.xxs },
  dateRow: { rowGap: SPACING.xxs, marginBottom: SPACING.xxs },
});
