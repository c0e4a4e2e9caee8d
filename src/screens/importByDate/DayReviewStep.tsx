import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { FieldError } from '@/src/components/fields/FieldError';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ActionFooter } from '@/src/components/layout/ActionFooter';
import { AppText } from '@/src/components/text/AppText';
import type { PhotoKind } from '@/src/shared/diary/diaryRecords';
import { offerKindForRest } from '@/src/shared/diary/photoKinds';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import { joinSentences } from '@/src/shared/i18n/formatList';
import { countPhotos, hasNoOwnDate, type ImportDay } from '@/src/shared/importByDate/importCandidates';
import { formatSkippedCount, formatUndatedCount } from '@/src/shared/importByDate/importText';
import type { ImportReview } from '@/src/shared/importByDate/useImportReview';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { dismissToast } from '@/src/shared/stores/toastStore';
import { SPACING } from '@/src/shared/theme/metrics';
import { ImportDayCard } from './ImportDayCard';
import { UndatedPhotosCard } from './UndatedPhotosCard';

interface DayReviewStepProps {
  review: ImportReview;
  skippedCount: number;
  onChooseDates: () => void;
}

function askAboutUndatedPhotos(photoCount: number): Promise<'choose' | 'skip' | null> {
  return showDialog({
    title: formatUndatedCount(photoCount),
    message: t`A photo without a date is not added, and stays in your library.`,
    actions: [
      { label: t`Choose the day`, value: 'choose' },
      { label: t`Add the others`, value: 'skip', variant: 'secondary' },
    ],
  });
}

export function DayReviewStep({ review, skippedCount, onChooseDates }: DayReviewStepProps): ReactElement {
  const { candidates, days, task, changeDays } = review;
  const includedDays = days.filter(({ isIncluded }) => isIncluded);
  const undatedCount = candidates.filter(({ date }) => date === null).length;
  const photoCount = countPhotos(includedDays) + undatedCount;
  const dayCount = includedDays.length;

  /** While every day has one type, the first change is offered for the others. */
  function changeKind(day: ImportDay, kind: PhotoKind): void {
    changeDays([day.date], { kind });
    const otherDays = days.every((candidate) => candidate.kind === day.kind)
      ? includedDays.filter(({ date }) => date !== day.date)
      : [];
    const otherDates = otherDays.map(({ date }) => date);
    offerKindForRest(kind, countPhotos(otherDays), () => changeDays(otherDates, { kind }));
  }

  async function startImport(): Promise<void> {
    dismissToast();
    const choice = undatedCount > 0 ? await askAboutUndatedPhotos(undatedCount) : 'skip';
    if (choice === 'choose') onChooseDates();
    if (choice === 'skip') task.start(includedDays);
  }

  const introduction = [t`Sorted by the day you took them. Each day becomes an entry.`];
  if (skippedCount > 0) introduction.push(formatSkippedCount(skippedCount));
  return (
    <>
      <ScreenHeader
        title={plural(photoCount, { 0: 'Add photos', one: 'Add # photo', other: 'Add # photos' })}
        exit="close"
      />
      <FlatList
        data={days}
        keyExtractor={({ date }) => date}
        initialNumToRender={5}
        maxToRenderPerBatch={3}
        windowSize={3}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText color="textSecondary" style={styles.introduction}>
              {joinSentences(introduction)}
            </AppText>
            <UndatedPhotosCard candidates={candidates.filter(hasNoOwnDate)} onPress={onChooseDates} />
          </View>
        }
        renderItem={({ item }) => (
          <ImportDayCard
            day={item}
            onIncludedChange={(isIncluded) => changeDays([item.date], { isIncluded })}
            onKindChange={(kind) => changeKind(item, kind)}
          />
        )}
      />
      <ActionFooter>
        <FieldError
          message={task.error && formatFailure(t`The photos above aren’t in your diary yet.`, task.error)}
        />
        <Button
          label={plural(dayCount, { 0: 'Choose a day to add', one: 'Add to # day', other: 'Add to # days' })}
          isDisabled={dayCount === 0}
          onPress={() => void startImport()}
        />
      </ActionFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  header: { gap: SPACING.md },
  introduction: { paddingHorizontal: SPACING.xs },
});
