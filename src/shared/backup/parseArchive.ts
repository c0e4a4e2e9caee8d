import type { FileReadHandle } from '@/src/shared/services/FileSystem';
import { parseOrReject, type ParsedArchive } from './archiveSchemas';
import { CONTAINER_NAME } from './epub/epubNames';
import { parseEpub } from './epub/parseEpub';
import { ArchiveError } from './errors';
import { MANIFEST_NAME, parseFullBackup } from './fullBackup';
import type { ZipEntry } from './zip/readZipDirectory';
import { readZipEntry } from './zip/readZipEntry';

/** Returns the directory prefix of the only entry called `markerName`, or null if there are none or several. */
function findRootPrefix(entries: Map<string, ZipEntry>, markerName: string): string | null {
  const [name, ...otherNames] = [...entries.keys()].filter((name) => `/${name}`.endsWith(`/${markerName}`));
  return name === undefined || otherNames.length > 0 ? null : name.slice(0, -markerName.length);
}

/** Identifies the file type by its entries, and returns its validated records. Reads no photo. */
export async function parseArchive(
  handle: FileReadHandle,
  entries: Map<string, ZipEntry>,
): Promise<ParsedArchive> {
  async function readText(name: string): Promise<string> {
    const entry = entries.get(name);
    if (!entry) throw new ArchiveError('damaged', `Entry ${name} is missing`);
    const bytes = await readZipEntry(handle, entry);
    return parseOrReject(name, () => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  }

  const epubRootPrefix = findRootPrefix(entries, CONTAINER_NAME);
  if (epubRootPrefix !== null) return parseEpub(readText, epubRootPrefix);
  const backupRootPrefix = findRootPrefix(entries, MANIFEST_NAME);
  if (backupRootPrefix !== null) return parseFullBackup(readText, backupRootPrefix);
  throw new ArchiveError('unrecognized', `No single ${MANIFEST_NAME} or ${CONTAINER_NAME}`);
}
