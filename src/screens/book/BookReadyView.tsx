import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ExportedFileCard } from '@/src/components/backup/ExportedFileCard';
import { Button } from '@/src/components/buttons/Button';
import { TaskResultView } from '@/src/components/status/TaskResultView';
import { useShareVolume, type ExportedBook } from '@/src/shared/bookExport/useBookExport';

function describeBook({ format, volumes }: ExportedBook): string {
  if (format === 'epub') return t`Open it in an e-book reader on any phone or computer.`;
  return plural(volumes.length, {
    1: 'Its pages are A5, to print at home or at a copy shop.',
    other: 'With so many photos it comes in # volumes, with A5 pages. Share each one to keep it.',
  });
}

interface BookReadyViewProps {
  exportedBook: ExportedBook;
  onDone: () => void;
}

export function BookReadyView({ exportedBook, onDone }: BookReadyViewProps): ReactElement {
  const { format, volumes } = exportedBook;
  const { mutate: shareVolume, isPending } = useShareVolume(format);
  return (
    <TaskResultView outcome="success" title={t`Your book is ready`} message={describeBook(exportedBook)}>
      {volumes.map((volume, index) => (
        <ExportedFileCard key={volume.uri} file={volume}>
          <Button
            label={volume.label ? t`Share volume ${{ volumeNumber: index + 1 }}` : t`Share again`}
            icon="export-variant"
            variant="secondary"
            isCompact
            isDisabled={isPending}
            onPress={() => shareVolume(volume)}
          />
        </ExportedFileCard>
      ))}
      <Button label={t`Done`} onPress={onDone} />
    </TaskResultView>
  );
}
