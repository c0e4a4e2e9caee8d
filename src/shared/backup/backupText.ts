import type { IsoDateTime } from '@/src/shared/dates/calendarDate';
import { formatRelativeDate } from '@/src/shared/dates/dateText';
import { getLocalDate, type LocalClock } from '@/src/shared/dates/timeZone';
import { formatInteger } from '@/src/shared/i18n/numbers';

/** "12 KB", "35 MB" or "2 GB", rounded up. */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 1e6) return `${formatInteger(Math.ceil(byteCount / 1e3))} KB`;
  if (byteCount % 1e9 === 0) return `${formatInteger(byteCount / 1e9)} GB`;
  return `${formatInteger(Math.ceil(byteCount / 1e6))} MB`;
}

/** "Last backup 12 days ago" or "No backup yet" */
export function formatLastBackup(lastBackupAt: IsoDateTime | null, { today, timeZone }: LocalClock): string {
  if (lastBackupAt === null) return 'No backup yet';
  return `Last backup ${formatRelativeDate(getLocalDate(new Date(lastBackupAt), timeZone), today)}`;
}
