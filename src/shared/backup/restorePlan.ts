import { hasPregnancyConflict } from '@/src/shared/domain/mergeRecords';
import { countRecords, RECORD_TABLES, type RecordCounts } from '@/src/shared/domain/recordCounts';
import type { Pregnancy } from '@/src/shared/domain/records';
import type { RecordSet } from '@/src/shared/domain/recordSet';
import type { ArchiveContent } from './archiveSchemas';

/** What a restore would do to the phone's records. */
export interface RestorePreview {
  phonePregnancy: Pregnancy | null;
  /** Whether Merge must ask which pregnancy to keep. */
  hasPregnancyConflict: boolean;
  /** Records that only the phone has, and that Replace all deletes. */
  lostCounts: RecordCounts;
  /** Records that Replace all sets back to an older version. */
  revertedCount: number;
}

/** Returns the records that `archive` offers. An EPUB's pregnancy applies only to a phone that has none. */
export function getIncomingRecords(phone: RecordSet, { type, records }: ArchiveContent): RecordSet {
  return type === 'epub' ? { ...records, pregnancy: phone.pregnancy ?? records.pregnancy } : records;
}

/** Returns the phone's records after Replace all. An EPUB replaces only the diary. */
export function getReplacementRecords(phone: RecordSet, archive: ArchiveContent): RecordSet {
  const incoming = getIncomingRecords(phone, archive);
  if (archive.type === 'epub') {
    return { ...phone, pregnancy: incoming.pregnancy, entries: incoming.entries, photos: incoming.photos };
  }
  return { ...incoming, settings: { ...incoming.settings, lastBackupAt: archive.exportedAt } };
}

export function previewRestore(phone: RecordSet, archive: ArchiveContent): RestorePreview {
  const replacement = getReplacementRecords(phone, archive);
  const lostCounts = countRecords(phone);
  let revertedCount = 0;
  for (const table of RECORD_TABLES) {
    const replacementRows = new Map(replacement[table].map((row) => [row.id, row]));
    for (const row of phone[table]) {
      const replacementRow = replacementRows.get(row.id);
      if (!replacementRow) continue;
      lostCounts[table] -= 1;
      if ('updatedAt' in row && 'updatedAt' in replacementRow && row.updatedAt > replacementRow.updatedAt) {
        revertedCount += 1;
      }
    }
  }
  return {
    phonePregnancy: phone.pregnancy,
    hasPregnancyConflict: hasPregnancyConflict(phone.pregnancy, replacement.pregnancy),
    lostCounts,
    revertedCount,
  };
}
