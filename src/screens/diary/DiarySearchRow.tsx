import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { Card } from '@/src/components/cards/Card';
import { PhotoThumbnail } from '@/src/components/diary/PhotoThumbnail';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import { Badge } from '@/src/components/text/Badge';
import { formatShortDate } from '@/src/shared/dates/dateText';
import { formatSpokenEntryDate } from '@/src/shared/diary/diaryLabels';
import { buildMatchExcerpt, type SearchIndex } from '@/src/shared/diary/diarySearch';
import type { DiarySummary } from '@/src/shared/diary/diarySummary';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { HighlightedText } from './HighlightedText';

interface DiarySearchRowProps {
  summary: DiarySummary;
  searchIndex: SearchIndex | undefined;
  terms: string[];
}

export function DiarySearchRow({ summary, searchIndex, terms }: DiarySearchRowProps): ReactElement {
  const { id, date, thumbnailFileName } = summary;
  const { isLargeText } = useTheme();
  const pregnancy = usePregnancy();
  const navigation = useRootNavigation();
  const title = summary.title.trim();
  const excerpt =
    searchIndex && terms.length > 0 ? buildMatchExcerpt(searchIndex, id, terms) : summary.excerpt;

  return (
    <PressableView
      aria-label={joinLabels(title || excerpt, formatSpokenEntryDate(pregnancy, date))}
      accessibilityHint={title ? excerpt : undefined}
      onPress={() => navigation.navigate('DiaryEntry', { entryId: id })}
    >
      <Card style={styles.card}>
        <View style={styles.text}>
          <Row style={styles.dateRow}>
            <Badge label={formatWeekLabel(pregnancy, date)} />
            <AppText variant="caption" color="textSecondary">
              {formatShortDate(date)}
            </AppText>
          </Row>
          {title !== '' && <HighlightedText text={title} terms={terms} variant="heading" />}
          {excerpt !== '' && (
            <HighlightedText
              text={excerpt}
              terms={terms}
              variant={title ? 'caption' : 'body'}
              color="textSecondary"
              numberOfLines={3}
            />
          )}
        </View>
        {thumbnailFileName !== null && !isLargeText && (
          <PhotoThumbnail fileName={thumbnailFileName} size={76} />
        )}
      </Card>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, gap: SPACING.xs },
  dateRow: { rowGap: SPACING.xxs },
});
