import { z } from 'zod';
import type { IsoDateTime } from '@/src/shared/domain/calendarDate';
import { countRecords, RECORD_TABLES } from '@/src/shared/domain/recordCounts';
import { preferencesSchema } from '@/src/shared/domain/settings';
import type { ArchiveLayout } from './archiveLayout';
import {
  archiveRecordsSchema,
  assertSupportedVersion,
  exportedAtSchema,
  FORMAT_IDENTIFIER,
  FORMAT_VERSION,
  parseOrReject,
  type ArchiveRecords,
  type EntryTextReader,
  type ParsedArchive,
} from './archiveSchemas';
import { ArchiveError } from './errors';

export const MANIFEST_NAME = 'manifest.json';
const DATA_NAME = 'data.json';
const PHOTO_NAME_PREFIX = 'photos/';

const identitySchema = z.looseObject({ format: z.literal(FORMAT_IDENTIFIER) });

const manifestSchema = z.object({
  exportedAt: exportedAtSchema,
  counts: z.object({ entries: z.int(), photos: z.int(), weights: z.int(), appointments: z.int().optional() }),
});

export function buildFullBackup(records: ArchiveRecords, exportedAt: IsoDateTime): ArchiveLayout {
  const counts = countRecords(records);
  const manifest = { format: FORMAT_IDENTIFIER, version: FORMAT_VERSION, exportedAt, counts };
  // Parsing strips the settings that are device state.
  const data = { ...records, settings: preferencesSchema.partial().parse(records.settings) };
  return {
    textEntries: {
      [MANIFEST_NAME]: JSON.stringify(manifest, null, 2),
      [DATA_NAME]: JSON.stringify(data, null, 2),
    },
    photoNamePrefix: PHOTO_NAME_PREFIX,
  };
}

/** Reads the full backup whose entry names start with `rootPrefix`. */
export async function parseFullBackup(readText: EntryTextReader, rootPrefix: string): Promise<ParsedArchive> {
  const manifestText = await readText(rootPrefix + MANIFEST_NAME);
  const identity = parseOrReject(MANIFEST_NAME, () => identitySchema.safeParse(JSON.parse(manifestText)));
  if (!identity.success) throw new ArchiveError('unrecognized', `format is not ${FORMAT_IDENTIFIER}`);
  assertSupportedVersion(identity.data.version);
  const { exportedAt, counts } = parseOrReject(MANIFEST_NAME, () => manifestSchema.parse(identity.data));

  const dataText = await readText(rootPrefix + DATA_NAME);
  const records = parseOrReject(DATA_NAME, () => archiveRecordsSchema.parse(JSON.parse(dataText)));
  for (const table of RECORD_TABLES) {
    if (counts[table] !== undefined && counts[table] !== records[table].length) {
      throw new ArchiveError('damaged', `counts.${table} is ${counts[table]}, not ${records[table].length}`);
    }
  }
  return { type: 'fullBackup', exportedAt, records, photoNamePrefix: rootPrefix + PHOTO_NAME_PREFIX };
}
