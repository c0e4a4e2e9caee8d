import { t } from '@lingui/core/macro';
import type { IsoDateTime } from '@/src/shared/dates/calendarDate';
import { formatRelativeDate } from '@/src/shared/dates/dateText';
import { getLocalDate, type LocalClock } from '@/src/shared/dates/timeZone';
import { formatInteger } from '@/src/shared/i18n/numbers';

/** "12 KB", "35 MB" or "2 GB", rounded up. */
export function formatByteCount(byteCount: number): string {
  const formatIn = (unitByteCount: number): string => formatInteger(Math.ceil(byteCount / unitByteCount));
  if (byteCount < 1e6) return t`${{ size: formatIn(1e3) }} KB`;
  return byteCount % 1e9 === 0 ? t`${{ size: formatIn(1e9) }} GB` : t`${{ size: formatIn(1e6) }} MB`;
}

/** "Last backup 12 days ago" or "No backup yet" */
export function formatLastBackup(lastBackupAt: IsoDateTime | null, { today, timeZone }: LocalClock): string {
  if (lastBackupAt === null) return t`No backup yet`;
  const relativeDate = formatRelativeDate(getLocalDate(new Date(lastBackupAt), timeZone), today);
  return t`Last backup ${relativeDate}`;
}
