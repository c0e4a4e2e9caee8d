import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { DateField } from '@/src/components/fields/DateField';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ActionFooter } from '@/src/components/layout/ActionFooter';
import { AppText } from '@/src/components/text/AppText';
import { formatMediumDate, formatRangeRequest } from '@/src/shared/dates/dateText';
import { useBackButton } from '@/src/shared/hooks/useBackButton';
import { joinSentences } from '@/src/shared/i18n/formatList';
import { hasNoOwnDate } from '@/src/shared/importByDate/importCandidates';
import type { ImportReview } from '@/src/shared/importByDate/useImportReview';
import { getRecordDateRange } from '@/src/shared/pregnancy/gestation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { PickedThumbnail } from './PickedThumbnail';

interface DateChoiceStepProps {
  review: ImportReview;
  onClose: () => void;
}

function formatOutOfRangeNote(takenDate: string): string {
  const dateText = formatMediumDate(takenDate);
  return t`Its own date, ${dateText}, is outside this diary.`;
}

/** Asks for the day of each photo whose own date is missing or out of range. */
export function DateChoiceStep({
  review: { candidates, assignDate },
  onClose,
}: DateChoiceStepProps): ReactElement {
  const { isNarrow } = useTheme();
  const range = getRecordDateRange(usePregnancy().dueDate);
  const listedCandidates = candidates.filter(hasNoOwnDate);
  const undatedUris = listedCandidates.filter(({ date }) => date === null).map(({ uri }) => uri);
  const undatedCount = undatedUris.length;
  const suggestedDate = listedCandidates.findLast(({ date }) => date !== null)?.date ?? undefined;
  useBackButton(onClose);

  return (
    <>
      <ScreenHeader title={t`Which day was it?`} exit="back" onExit={onClose} />
      <FlatList
        data={listedCandidates}
        keyExtractor={({ uri }) => uri}
        initialNumToRender={6}
        windowSize={3}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText color="textSecondary" style={styles.introduction}>
              {joinSentences([
                t`Screenshots and photos from messages often have no date.`,
                formatRangeRequest(range),
              ])}
            </AppText>
            {undatedCount > 1 && (
              <Card>
                <DateField
                  label={plural(undatedCount, { one: 'One day for # photo', other: 'One day for # photos' })}
                  value={null}
                  range={range}
                  suggestedDate={suggestedDate}
                  onChange={(date) => assignDate(undatedUris, date)}
                />
              </Card>
            )}
          </View>
        }
        renderItem={({ item: { uri, date, takenDate }, index }) => {
          const position = index + 1;
          return (
            <Card style={!isNarrow && styles.row}>
              <PickedThumbnail uri={uri} size={88} />
              <View style={!isNarrow && styles.field}>
                <DateField
                  label={t`Photo ${position}`}
                  value={date}
                  range={range}
                  suggestedDate={suggestedDate}
                  onChange={(chosenDate) => assignDate([uri], chosenDate)}
                />
                {takenDate !== null && date === null && (
                  <AppText variant="caption" color="textSecondary">
                    {formatOutOfRangeNote(takenDate)}
                  </AppText>
                )}
              </View>
            </Card>
          );
        }}
      />
      <ActionFooter>
        <Button label={t`Continue`} onPress={onClose} />
      </ActionFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  header: { gap: SPACING.md },
  introduction: { paddingHorizontal: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  field: { flex: 1 },
});
