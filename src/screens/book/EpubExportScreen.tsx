import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ExportedFileCard } from '@/src/components/backup/ExportedFileCard';
import { ExportFailureView } from '@/src/components/backup/ExportFailureView';
import { RecordCountTiles } from '@/src/components/backup/RecordCountTiles';
import { Button } from '@/src/components/buttons/Button';
import { IntroCard } from '@/src/components/cards/IntroCard';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { StatusView } from '@/src/components/status/StatusView';
import { TaskProgressView } from '@/src/components/status/TaskProgressView';
import { TaskResultView } from '@/src/components/status/TaskResultView';
import { Footnote } from '@/src/components/text/Footnote';
import { useEpubExport } from '@/src/shared/backup/useExport';
import { useDiarySummaries } from '@/src/shared/diary/useDiary';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { countRecords } from '@/src/shared/records/recordCounts';
import { EMPTY_RECORD_SET } from '@/src/shared/records/recordTypes';
import { BookCoverPreview } from './BookCoverPreview';

export function EpubExportScreen({ navigation }: RootScreenProps<'Book'>): ReactElement {
  const summariesQuery = useDiarySummaries();
  const summaries = summariesQuery.data;
  const task = useEpubExport();
  const file = task.result;

  function renderBody(): ReactElement {
    if (task.percent !== null) {
      return <TaskProgressView title={t`Making your book`} percent={task.percent} onCancel={task.cancel} />;
    }
    if (task.error) return <ExportFailureView error={task.error} onRetry={task.reset} />;
    if (file) {
      return (
        <TaskResultView
          outcome="success"
          title={t`Your book is ready`}
          message={t`Open it in an e-book reader on any phone or computer.`}
        >
          <ExportedFileCard file={file} />
          <Button label={t`Done`} onPress={() => navigation.goBack()} />
          <Button label={t`Share again`} variant="text" onPress={() => task.start(file)} />
        </TaskResultView>
      );
    }
    if (!summaries) return <QueryFallback query={summariesQuery} />;
    if (summaries.length === 0) {
      return (
        <StatusView
          illustration={<IconMedallion icon="book-open-blank-variant-outline" />}
          title={t`Nothing to export yet`}
          message={t`The book is made from your diary, and your diary has no entries.`}
        >
          <Button label={t`Open the diary`} onPress={() => navigation.popTo('Tabs', { screen: 'Diary' })} />
        </StatusView>
      );
    }
    return (
      <ScrollContent>
        <IntroCard
          illustration={<BookCoverPreview />}
          title={t`Your diary as a book`}
          message={t`A chapter for each month, with your words and photos.`}
        >
          <RecordCountTiles
            counts={{
              ...countRecords(EMPTY_RECORD_SET),
              entries: summaries.length,
              photos: summaries.reduce((sum, { photoCount }) => sum + photoCount, 0),
            }}
            type="epub"
          />
        </IntroCard>
        <Button
          label={t`Make and share the book`}
          icon="export-variant"
          isBusy={task.isRunning}
          onPress={() => task.start(null)}
        />
        <Footnote
          text={t`It holds your diary and dates, but no weights or appointments. Anyone with the file can read it.`}
        />
      </ScrollContent>
    );
  }

  return (
    <>
      <ScreenHeader title={t`Export diary`} exit="back" />
      {renderBody()}
    </>
  );
}
