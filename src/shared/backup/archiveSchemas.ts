import { z } from 'zod';
import { ArchiveError } from '@/src/shared/archive/archiveErrors';
import { FORMAT_VERSION } from '@/src/shared/archive/archiveFormat';
import type { StructureCheck } from '@/src/shared/archive/structureCheck';
import type { RecordRow } from '@/src/shared/database/RecordType';
import type { IsoDateTime } from '@/src/shared/dates/calendarDate';
import { diaryEntrySchema, MAX_PHOTOS_PER_ENTRY } from '@/src/shared/diary/diaryRecords';
import { groupPhotosByEntry } from '@/src/shared/diary/mergeDiary';
import { dropOrphanRows, listRows } from '@/src/shared/records/recordReferences';
import {
  mapRecordTypes,
  RECORD_TYPES,
  type RecordKey,
  type RecordLists,
  type RecordSet,
} from '@/src/shared/records/recordTypes';
import { upgradeVersion1 } from '@/src/shared/records/upgradeVersion1';
import { preferencesSchema } from '@/src/shared/settings/settings';
import { yieldIfBusy } from '@/src/shared/tasks/yieldIfBusy';

export const exportedAtSchema = diaryEntrySchema.shape.createdAt;

/** Stops at the first invalid row. `z.array` would keep an issue for every field of every row. */
async function parseRows<Row>(rowSchema: z.ZodType<Row>, values: unknown[]): Promise<Row[]> {
  const rows: Row[] = [];
  for (const value of values) {
    await yieldIfBusy();
    rows.push(rowSchema.parse(value));
  }
  return rows;
}

function createListSchema<Row extends RecordRow>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z
    .array(z.unknown())
    .transform((values) => parseRows(rowSchema, values))
    .refine((rows) => new Set(rows.map((row) => row.id)).size === rows.length, { error: 'duplicateId' })
    .default([]);
}

const listSchemas = mapRecordTypes((key) => createListSchema(RECORD_TYPES[key].schema)) as {
  [Key in RecordKey]: z.ZodType<RecordLists[Key]>;
};

const archiveRecordsSchema = z
  .object({ ...listSchemas, settings: preferencesSchema.partial().default({}) })
  .refine(({ pregnancies }) => pregnancies.length > 0, { error: 'missingPregnancy' })
  .refine((records) => listRows(dropOrphanRows(records)).length === listRows(records).length, {
    error: 'orphanRow',
  })
  .refine(
    ({ photos }) =>
      [...groupPhotosByEntry(photos).values()].every(({ length }) => length <= MAX_PHOTOS_PER_ENTRY),
    { error: 'overfullEntry' },
  );

/** Validates the `data` of a file of either type, and returns it as records of the current version. */
export function parseArchiveRecords(version: number, data: unknown): Promise<RecordSet> {
  return archiveRecordsSchema.parseAsync(version === 1 ? upgradeVersion1(data) : data);
}

export type ArchiveType = 'fullBackup' | 'epub';

export interface ArchiveContent {
  type: ArchiveType;
  exportedAt: IsoDateTime;
  records: RecordSet;
}

export interface ParsedArchive extends ArchiveContent {
  /** A photo's ZIP entry name is this prefix followed by its `fileName`. */
  photoNamePrefix: string;
}

/** Returns the content of the ZIP entry `name` as text. */
export type EntryTextReader = (name: string, checkChunk: StructureCheck) => Promise<string>;

/** Returns the result of `parse`, and reports any syntax or schema error that it throws as a damaged file. */
export async function parseOrReject<Value>(
  description: string,
  parse: () => Value | Promise<Value>,
): Promise<Value> {
  await yieldIfBusy();
  try {
    return await parse();
  } catch (error) {
    if (error instanceof ArchiveError) throw error;
    throw new ArchiveError('damaged', `Invalid ${description}: ${String(error)}`);
  }
}

/** Call this before reading any other field, because a newer version may have changed them all. */
export async function parseVersion(value: unknown): Promise<number> {
  const version = await parseOrReject('version', () => z.int().positive().parse(value));
  if (version > FORMAT_VERSION) {
    throw new ArchiveError('newerVersion', `version ${version} exceeds supported version ${FORMAT_VERSION}`);
  }
  return version;
}
