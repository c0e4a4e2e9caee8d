import { getLocalDate } from '@/src/shared/domain/calendarDate';
import { formatPregnancyStatus, formatRecordCounts } from '@/src/shared/formatting/backupText';
import { formatMediumDate } from '@/src/shared/formatting/dates';
import { formatCount } from '@/src/shared/formatting/numbers';
import { joinDetails } from '@/src/shared/formatting/text';
import type { ArchiveContent } from './archiveSchemas';
import type { CheckedArchive } from './checkPickedFile';

/** "Made Jun 13, 2025 · due Oct 10, 2025" */
export function describeArchive({ exportedAt, records }: ArchiveContent): string {
  const exportDate = formatMediumDate(getLocalDate(new Date(exportedAt)));
  return joinDetails(`Made ${exportDate}`, formatPregnancyStatus(records.pregnancy));
}

/** Returns what Replace all would lose, or null if nothing. */
export function describeReplacementLoss({ archive, preview }: CheckedArchive): string | null {
  const { lostCounts, revertedCount, phonePregnancy } = preview;
  const lostRecords = formatRecordCounts(lostCounts);
  const archiveStatus = formatPregnancyStatus(archive.records.pregnancy);
  const phoneStatus = phonePregnancy ? formatPregnancyStatus(phonePregnancy) : archiveStatus;
  const sentences = [
    lostRecords && `Removes ${lostRecords} that only this phone has.`,
    revertedCount > 0 && `Undoes later changes to ${formatCount(revertedCount, 'record')}.`,
    archive.type === 'fullBackup' &&
      phoneStatus !== archiveStatus &&
      `Changes “${phoneStatus}” to “${archiveStatus}”.`,
  ];
  return sentences.filter(Boolean).join(' ') || null;
}

export function describeReplacement(checked: CheckedArchive): string {
  const loss = describeReplacementLoss(checked) ?? 'No record on this phone is lost.';
  if (checked.archive.type === 'fullBackup' || !checked.preview.phonePregnancy) return loss;
  return `Replaces only the diary: weights, appointments and your dates stay. ${loss}`;
}
