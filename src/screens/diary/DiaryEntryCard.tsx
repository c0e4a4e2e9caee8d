import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { Card } from '@/src/components/cards/Card';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import { Badge } from '@/src/components/text/Badge';
import { Icon } from '@/src/components/text/Icon';
import { formatShortDate } from '@/src/shared/dates/dateText';
import { formatDiaryTitle, formatOwnTitle, formatSpokenEntryDate } from '@/src/shared/diary/diaryLabels';
import { PHOTO_TYPE } from '@/src/shared/diary/diaryRecords';
import type { DiarySummary } from '@/src/shared/diary/diarySummary';
import { createEntryQuery } from '@/src/shared/diary/useDiary';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { usePregnancyPrefetch } from '@/src/shared/pregnancy/usePregnancyQuery';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { DirectionalText } from './DirectionalText';
import { PhotoMosaic } from './PhotoMosaic';

interface DiaryEntryCardProps {
  summary: DiarySummary;
}

function DateRow({
  summary: { date, isExcludedFromBook },
  isOnTint,
}: DiaryEntryCardProps & { isOnTint: boolean }): ReactElement {
  const weekLabel = formatWeekLabel(usePregnancy(), date);
  return (
    <Row style={styles.dateRow}>
      {isOnTint ? (
        <AppText variant="smallLabel" color="accent">
          {weekLabel}
        </AppText>
      ) : (
        <Badge label={weekLabel} />
      )}
      <AppText variant="caption" color="textSecondary" style={styles.date}>
        {formatShortDate(date)}
      </AppText>
      {isExcludedFromBook === 1 && <Icon name="book-off-outline" size={18} color="textSecondary" />}
    </Row>
  );
}

/** An entry with photos leads with them. One without is a tinted card, led by its words. */
export function DiaryEntryCard({ summary }: DiaryEntryCardProps): ReactElement {
  const { id, date, excerpt, photos, isExcludedFromBook } = summary;
  const { colors, isLargeText } = useTheme();
  const pregnancy = usePregnancy();
  const { arePhotosVisible } = usePregnancyPolicy();
  const navigation = useRootNavigation();
  const prefetchQuery = usePregnancyPrefetch();
  const isTextOnly = photos.length === 0;
  const hasMosaic = !isTextOnly && arePhotosVisible;
  // A title derived from hidden photos would say what they show.
  const isUnnamed = !isTextOnly && !arePhotosVisible && !excerpt && formatOwnTitle(summary) === null;
  const title = isUnnamed ? t`Put away` : formatDiaryTitle(summary);
  const isLedByExcerpt = formatOwnTitle(summary) === null && excerpt !== '';

  return (
    <PressableView
      aria-label={joinLabels(
        title,
        formatSpokenEntryDate(pregnancy, date),
        !isTextOnly && PHOTO_TYPE.formatCount(photos.length),
        isExcludedFromBook === 1 && t`Left out of the book`,
      )}
      onPressIn={() => prefetchQuery(createEntryQuery(id))}
      onPress={() => navigation.navigate('DiaryEntry', { entryId: id })}
    >
      <Card style={[styles.card, isTextOnly && { backgroundColor: colors.surfaceTint }]}>
        {hasMosaic && <PhotoMosaic photos={photos} />}
        <View style={[styles.text, hasMosaic && styles.textBelowMosaic]}>
          <DateRow summary={summary} isOnTint={isTextOnly} />
          {isLedByExcerpt ? (
            <DirectionalText
              text={excerpt}
              variant={isTextOnly ? 'heading' : 'body'}
              numberOfLines={isTextOnly ? 4 : 2}
            />
          ) : (
            <DirectionalText text={title} variant="heading" numberOfLines={isLargeText ? 3 : 2} />
          )}
          {!isLedByExcerpt && excerpt !== '' && (
            <DirectionalText
              text={excerpt}
              variant={isTextOnly ? 'body' : 'caption'}
              color={isTextOnly ? 'textPrimary' : 'textSecondary'}
              numberOfLines={isTextOnly ? 3 : 2}
            />
          )}
        </View>
      </Card>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  text: { gap: SPACING.xs, padding: SPACING.lg },
  textBelowMosaic: { paddingTop: SPACING.md },
  dateRow: { rowGap: SPACING.xxs, marginBottom: SPACING.xxs },
  date: { flexGrow: 1 },
});
