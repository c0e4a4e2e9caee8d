import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BookEntry, BookFront, Chapter } from '@/src/shared/book/Book';
import { TEXT_WIDTH } from '@/src/shared/book/pageFormat';
import { PHOTO_GAP } from '@/src/shared/book/photoRows';
import { useDiaryEntry } from '@/src/shared/diary/useDiary';
import { Page, PageIllustration, PagePhoto, PageText, usePageScale } from './Page';

export function TitlePage({ book }: { book: BookFront }): ReactElement {
  return (
    <Page isCentered>
      <PageIllustration svg={book.emblem.svg} size={110} />
      <PageText variant="title">{book.title}</PageText>
      <PageText variant="body" color="textSecondary">
        {book.monthSpan}
      </PageText>
      {book.outcomeLine && <PageText color="textSecondary">{book.outcomeLine}</PageText>}
    </Page>
  );
}

export function DedicationPage({ book }: { book: BookFront }): ReactElement {
  return (
    <Page isCentered>
      <PageText variant="body">{book.dedication}</PageText>
    </Page>
  );
}

export function ChapterOpeningPage({ chapter }: { chapter: Chapter }): ReactElement {
  return (
    <Page isCentered>
      <PageIllustration svg={chapter.illustration.svg} size={240} />
      <PageText variant="title">{chapter.title}</PageText>
      {chapter.weekRange && (
        <PageText variant="body" color="textSecondary">
          {chapter.weekRange}
        </PageText>
      )}
      <PageText color="textSecondary">{chapter.dateSpan}</PageText>
    </Page>
  );
}

/** `entry` holds only the start of its text, so the page reads the rest. */
export function EntryPage({ entry }: { entry: BookEntry }): ReactElement {
  const body = useDiaryEntry(entry.id).data?.body ?? entry.body;
  const gap = PHOTO_GAP * TEXT_WIDTH * usePageScale();
  return (
    <Page isFitted>
      <PageText variant="small" color="accent" isCentered={false}>
        {entry.dateline}
      </PageText>
      {entry.title !== '' && (
        <PageText variant="heading" isCentered={false}>
          {entry.title}
        </PageText>
      )}
      {body !== '' && <PageText isCentered={false}>{body}</PageText>}
      {entry.photoRows.map((photos, rowIndex) => (
        <View key={rowIndex} style={[styles.photoRow, { gap }]}>
          {photos.map((photo, index) => (
            <PagePhoto key={index} photo={photo} />
          ))}
        </View>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  photoRow: { flexDirection: 'row', justifyContent: 'center' },
});
