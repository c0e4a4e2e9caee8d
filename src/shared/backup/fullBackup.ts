import { z } from 'zod';
import { ArchiveError } from '@/src/shared/archive/archiveErrors';
import { FORMAT_IDENTIFIER, FORMAT_VERSION, type ArchiveLayout } from '@/src/shared/archive/archiveFormat';
import { assertWithinLimit } from '@/src/shared/archive/limits';
import { checkInChunks, createJsonCheck } from '@/src/shared/archive/structureCheck';
import type { IsoDateTime } from '@/src/shared/dates/calendarDate';
import { countRecords } from '@/src/shared/records/recordCounts';
import type { RecordSet } from '@/src/shared/records/recordTypes';
import { preferencesSchema } from '@/src/shared/settings/settings';
import {
  exportedAtSchema,
  parseArchiveRecords,
  parseOrReject,
  parseVersion,
  type EntryTextReader,
  type ParsedArchive,
} from './archiveSchemas';

export const MANIFEST_NAME = 'manifest.json';
const DATA_NAME = 'data.json';
const PHOTO_NAME_PREFIX = 'photos/';

const identitySchema = z.looseObject({ format: z.literal(FORMAT_IDENTIFIER) });

const manifestSchema = z.object({
  exportedAt: exportedAtSchema,
  counts: z.record(z.string(), z.int()),
});

const dataSchema = z.custom<Record<string, unknown>>((data) => typeof data === 'object' && data !== null);

export async function buildFullBackup(records: RecordSet, exportedAt: IsoDateTime): Promise<ArchiveLayout> {
  const counts = countRecords(records);
  const manifest = { format: FORMAT_IDENTIFIER, version: FORMAT_VERSION, exportedAt, counts };
  // Parsing strips the settings that are device state.
  const data = { ...records, settings: preferencesSchema.partial().parse(records.settings) };
  const dataBytes = new TextEncoder().encode(JSON.stringify(data, null, 2));
  assertWithinLimit('maxTextByteCount', dataBytes.length);
  await checkInChunks(dataBytes, createJsonCheck());
  return {
    entries: {
      [MANIFEST_NAME]: JSON.stringify(manifest, null, 2),
      [DATA_NAME]: dataBytes,
    },
    photoNamePrefix: PHOTO_NAME_PREFIX,
  };
}

/** Reads the full backup whose entry names start with `rootPrefix`. */
export async function parseFullBackup(readText: EntryTextReader, rootPrefix: string): Promise<ParsedArchive> {
  const manifestText = await readText(rootPrefix + MANIFEST_NAME, createJsonCheck());
  const identity = await parseOrReject(MANIFEST_NAME, () =>
    identitySchema.safeParse(JSON.parse(manifestText)),
  );
  if (!identity.success) throw new ArchiveError('unrecognized', `format is not ${FORMAT_IDENTIFIER}`);
  const version = await parseVersion(identity.data.version);
  const { exportedAt, counts } = await parseOrReject(MANIFEST_NAME, () =>
    manifestSchema.parse(identity.data),
  );

  const dataText = await readText(rootPrefix + DATA_NAME, createJsonCheck());
  const data = await parseOrReject(DATA_NAME, () => dataSchema.parse(JSON.parse(dataText)));
  for (const [key, count] of Object.entries(counts)) {
    const rows = data[key] ?? [];
    if (!Array.isArray(rows) || rows.length !== count)
      throw new ArchiveError('damaged', `counts.${key} is not the length of ${key}`);
  }
  const records = await parseOrReject(DATA_NAME, () => parseArchiveRecords(version, data));
  return { type: 'fullBackup', exportedAt, records, photoNamePrefix: rootPrefix + PHOTO_NAME_PREFIX };
}
