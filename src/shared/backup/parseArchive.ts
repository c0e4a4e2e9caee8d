import { ArchiveError } from '@/src/shared/archive/archiveErrors';
import type { ZipDirectory } from '@/src/shared/archive/readZipDirectory';
import { readZipEntry } from '@/src/shared/archive/readZipEntry';
import type { StructureCheck } from '@/src/shared/archive/structureCheck';
import type { ZipEntry } from '@/src/shared/archive/zipHeaders';
import { CONTAINER_NAME } from '@/src/shared/book/epubNames';
import type { FileReadHandle } from '@/src/shared/services/FileSystem';
import { parseOrReject, type ParsedArchive } from './archiveSchemas';
import { MANIFEST_NAME, parseFullBackup } from './fullBackup';
import { parseEpub } from './parseEpub';

const ARCHIVE_NAME_PATTERN = /\.(pregbackup|epub|zip)$/i;

/** Returns the directory prefix of the only entry called `markerName`, or null if there are none or several. */
function findRootPrefix(entries: Map<string, ZipEntry>, markerName: string): string | null {
  const [name, ...otherNames] = [...entries.keys()].filter((name) => `/${name}`.endsWith(`/${markerName}`));
  return name === undefined || otherNames.length > 0 ? null : name.slice(0, -markerName.length);
}

/** Identifies the file type by its entries, and returns its validated records. Reads no photo. */
export async function parseArchive(
  handle: FileReadHandle,
  { entries, isDamaged }: ZipDirectory,
): Promise<ParsedArchive> {
  async function readText(name: string, checkChunk: StructureCheck): Promise<string> {
    const entry = entries.get(name);
    if (!entry) throw new ArchiveError('damaged', `Entry ${name} is missing`);
    const bytes = await readZipEntry(handle, entry, checkChunk);
    return parseOrReject(name, () => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  }

  const epubRootPrefix = findRootPrefix(entries, CONTAINER_NAME);
  if (epubRootPrefix !== null) return parseEpub(readText, epubRootPrefix);
  const backupRootPrefix = findRootPrefix(entries, MANIFEST_NAME);
  if (backupRootPrefix !== null) return parseFullBackup(readText, backupRootPrefix);
  if (isDamaged) throw new ArchiveError('damaged', 'The readable entries hold no records');
  if ([...entries.keys()].some((name) => ARCHIVE_NAME_PATTERN.test(name))) {
    throw new ArchiveError('nested', 'The archive holds another archive');
  }
  throw new ArchiveError('unrecognized', `No single ${MANIFEST_NAME} or ${CONTAINER_NAME}`);
}
