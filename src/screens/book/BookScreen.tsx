import { t } from '@lingui/core/macro';
import { useRef, type ReactElement } from 'react';
import type { View } from 'react-native';
import { ExportFailureView } from '@/src/components/backup/ExportFailureView';
import { Button } from '@/src/components/buttons/Button';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ActionFooter } from '@/src/components/layout/ActionFooter';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { StatusView } from '@/src/components/status/StatusView';
import { TaskProgressView } from '@/src/components/status/TaskProgressView';
import { Footnote } from '@/src/components/text/Footnote';
import { useBook } from '@/src/shared/book/useBook';
import { useBookExport } from '@/src/shared/bookExport/useBookExport';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { BookChoices } from './BookChoices';
import { BookPageStrip } from './BookPageStrip';
import { BookReadyView } from './BookReadyView';

export function BookScreen({ navigation }: RootScreenProps<'Book'>): ReactElement {
  const { arePhotosVisible } = usePregnancyPolicy();
  const bookQuery = useBook();
  const openBook = bookQuery.data;
  const coverRef = useRef<View>(null);
  const task = useBookExport(coverRef);
  const emptyIllustration = <IconMedallion icon="book-open-blank-variant-outline" />;

  function renderBody(): ReactElement {
    if (task.percent !== null) {
      return <TaskProgressView title={t`Making your book`} percent={task.percent} onCancel={task.cancel} />;
    }
    if (task.error) return <ExportFailureView error={task.error} onRetry={task.reset} />;
    if (task.result) return <BookReadyView exportedBook={task.result} onDone={task.reset} />;
    if (!openBook) return <QueryFallback query={bookQuery} />;
    if (openBook.diaryEntryCount === 0) {
      return (
        <StatusView
          illustration={emptyIllustration}
          title={t`No pages yet`}
          message={t`The book is made from your diary. One entry is enough to begin it.`}
        >
          <Button label={t`Open the diary`} onPress={() => navigation.popTo('Tabs', { screen: 'Diary' })} />
        </StatusView>
      );
    }
    if (openBook.records.entries.length === 0) {
      return (
        <StatusView
          illustration={emptyIllustration}
          title={t`Every entry is left out`}
          message={t`The book needs at least one.`}
        >
          <Button label={t`Choose what goes in`} onPress={() => navigation.navigate('BookContents')} />
        </StatusView>
      );
    }
    const hasHiddenPhotos = !arePhotosVisible && openBook.records.photos.length > 0;
    return (
      <>
        <ScrollContent>
          <BookPageStrip openBook={openBook} coverRef={coverRef} />
          <BookChoices openBook={openBook} />
          <Footnote
            text={
              hasHiddenPhotos
                ? t`Your photos are put away here, but they are in the book, with their entries.`
                : t`It holds your diary and dates, and none of your health records. Anyone with the file can read it.`
            }
          />
        </ScrollContent>
        <ActionFooter>
          <Button
            label={t`E-book (EPUB)`}
            icon="book-open-page-variant-outline"
            isDisabled={task.isRunning}
            onPress={() => task.start('epub')}
          />
          <Button
            label={t`PDF to print`}
            icon="printer-outline"
            variant="secondary"
            isDisabled={task.isRunning}
            onPress={() => task.start('pdf')}
          />
        </ActionFooter>
      </>
    );
  }

  return (
    <>
      <ScreenHeader title={t`Your book`} exit="back" />
      {renderBody()}
    </>
  );
}
