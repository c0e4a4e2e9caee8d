import { z } from 'zod';
import { ArchiveError } from '@/src/shared/archive/archiveErrors';
import { FORMAT_VERSION } from '@/src/shared/archive/archiveFormat';
import type { StructureCheck } from '@/src/shared/archive/structureCheck';
import type { RecordRow } from '@/src/shared/database/RecordType';
import type { IsoDateTime } from '@/src/shared/dates/calendarDate';
import { diaryEntrySchema, MAX_PHOTOS_PER_ENTRY } from '@/src/shared/diary/diaryRecords';
import { groupPhotosByEntry } from '@/src/shared/diary/mergeDiary';
import { pregnancySchema } from '@/src/shared/pregnancy/pregnancyRecord';
import {
  mapRecordTypes,
  RECORD_TYPES,
  type RecordKey,
  type RecordLists,
} from '@/src/shared/records/recordTypes';
import { preferencesSchema } from '@/src/shared/settings/settings';

export const exportedAtSchema = diaryEntrySchema.shape.createdAt;

/** Stops at the first invalid row. `z.array` would keep an issue for every field of every row. */
function createListSchema<Row extends RecordRow>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z
    .array(z.unknown())
    .transform((rows) => rows.map((row) => rowSchema.parse(row)))
    .refine((rows) => new Set(rows.map((row) => row.id)).size === rows.length, { error: 'duplicateId' })
    .default([]);
}

const listSchemas = mapRecordTypes((key) => createListSchema(RECORD_TYPES[key].schema)) as {
  [Key in RecordKey]: z.ZodType<RecordLists[Key]>;
};

/** The records of either file type. An EPUB has only `pregnancy`, `entries` and `photos`. */
export const archiveRecordsSchema = z
  .object({
    pregnancy: pregnancySchema.refine(({ dueDate }) => dueDate >= '1900' && dueDate < '3000', {
      error: 'dueDateOutOfRange',
    }),
    ...listSchemas,
    settings: preferencesSchema.partial().default({}),
  })
  .refine(
    ({ entries, photos }) => {
      const entryIds = new Set(entries.map((entry) => entry.id));
      return [...groupPhotosByEntry(photos)].every(
        ([entryId, entryPhotos]) => entryIds.has(entryId) && entryPhotos.length <= MAX_PHOTOS_PER_ENTRY,
      );
    },
    { error: 'missingOrOverfullEntry' },
  );

export type ArchiveRecords = z.infer<typeof archiveRecordsSchema>;

export type ArchiveType = 'fullBackup' | 'epub';

export interface ArchiveContent {
  type: ArchiveType;
  exportedAt: IsoDateTime;
  records: ArchiveRecords;
}

export interface ParsedArchive extends ArchiveContent {
  /** A photo's ZIP entry name is this prefix followed by its `fileName`. */
  photoNamePrefix: string;
}

/** Returns the content of the ZIP entry `name` as text. */
export type EntryTextReader = (name: string, checkChunk: StructureCheck) => Promise<string>;

/** Returns the result of `parse`, and reports any syntax or schema error that it throws as a damaged file. */
export function parseOrReject<Value>(description: string, parse: () => Value): Value {
  try {
    return parse();
  } catch (error) {
    if (error instanceof ArchiveError) throw error;
    throw new ArchiveError('damaged', `Invalid ${description}: ${String(error)}`);
  }
}

/** Call this before reading any other field, because a newer version may have changed them all. */
export function assertSupportedVersion(value: unknown): void {
  const version = parseOrReject('version', () => z.int().positive().parse(value));
  if (version > FORMAT_VERSION) {
    throw new ArchiveError('newerVersion', `version ${version} exceeds supported version ${FORMAT_VERSION}`);
  }
}
