import { getLocalDate, type IsoDate, type IsoDateTime } from '@/src/shared/domain/calendarDate';
import { RECORD_TABLES, type RecordCounts, type RecordTable } from '@/src/shared/domain/recordCounts';
import type { Pregnancy } from '@/src/shared/domain/records';
import { formatMediumDate, formatRelativeDate } from './dates';
import { formatInteger, pluralizeNoun } from './numbers';

const RECORD_NOUNS: Record<RecordTable, [singular: string, plural?: string]> = {
  entries: ['entry', 'entries'],
  photos: ['photo'],
  weights: ['weight'],
  appointments: ['appointment'],
};

export function formatRecordNoun(table: RecordTable, count: number): string {
  return pluralizeNoun(count, ...RECORD_NOUNS[table]);
}

/** "3 entries, 1 photo and 2 weights", without the counts that are zero. Returns null if all are. */
export function formatRecordCounts(counts: RecordCounts): string | null {
  const parts = RECORD_TABLES.filter((table) => counts[table] > 0).map(
    (table) => `${formatInteger(counts[table])} ${formatRecordNoun(table, counts[table])}`,
  );
  const lastPart = parts.pop() ?? null;
  return parts.length > 0 ? `${parts.join(', ')} and ${lastPart}` : lastPart;
}

/** "12 KB", "35 MB" or "2 GB", rounded up. */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 1e6) return `${formatInteger(Math.ceil(byteCount / 1e3))} KB`;
  if (byteCount % 1e9 === 0) return `${formatInteger(byteCount / 1e9)} GB`;
  return `${formatInteger(Math.ceil(byteCount / 1e6))} MB`;
}

/** "Last backup 12 days ago" or "No backup yet" */
export function formatLastBackup(lastBackupAt: IsoDateTime | null, today: IsoDate): string {
  if (lastBackupAt === null) return 'No backup yet';
  return `Last backup ${formatRelativeDate(getLocalDate(new Date(lastBackupAt)), today)}`;
}

/** "due Oct 10, 2025", "born Oct 3, 2025" or "ended Apr 1, 2025" */
export function formatPregnancyStatus({ dueDate, endDate, outcome }: Pregnancy): string {
  if (endDate === null) return `due ${formatMediumDate(dueDate)}`;
  return `${outcome === 'birth' ? 'born' : 'ended'} ${formatMediumDate(endDate)}`;
}
