import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { ArchiveError } from '@/src/shared/archive/archiveErrors';
import { FORMAT_IDENTIFIER } from '@/src/shared/archive/archiveFormat';
import { checkText, createJsonCheck, createXmlCheck } from '@/src/shared/archive/structureCheck';
import { CONTAINER_NAME, METADATA_PREFIX, PHOTO_DIRECTORY } from '@/src/shared/book/epubNames';
import {
  exportedAtSchema,
  parseArchiveRecords,
  parseOrReject,
  parseVersion,
  type EntryTextReader,
  type ParsedArchive,
} from './archiveSchemas';

const containerSchema = z.object({
  container: z.object({
    rootfiles: z.object({ rootfile: z.tuple([z.object({ 'full-path': z.string() })], z.unknown()) }),
  }),
});

const metaSchema = z.object({ property: z.string(), '#text': z.string() });

const packageSchema = z.object({ package: z.object({ metadata: z.object({ meta: z.array(z.unknown()) }) }) });

function parseXml(source: string): unknown {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
    // Decodes numeric character references too.
    htmlEntities: true,
    // Parsing the text of these elements needs about 37 times its size in memory.
    stopNodes: ['*.meta'],
    isArray: (name) => name === 'meta' || name === 'rootfile',
  }).parse(source);
}

/** The app escapes `<`, `>` and `&` in JSON, so a value has only the references that stand for its other characters. */
function decodeMetaText(text: string): string {
  return text
    .replace(/[ \t\r\n]|<!\[CDATA\[|\]\]>/g, '')
    .replaceAll('&quot;', '"')
    .replaceAll('&apos;', "'")
    .replace(/&#(x?[\da-f]+);/gi, (_reference, code: string) => String.fromCodePoint(Number(`0${code}`)));
}

/** Returns the values of each `<meta property>`. The app writes no whitespace in one, so any is removed. */
function getMetadata(packageDocument: unknown): Map<string, string[]> {
  const metadata = new Map<string, string[]>();
  for (const element of packageSchema.safeParse(packageDocument).data?.package.metadata.meta ?? []) {
    const meta = metaSchema.safeParse(element).data;
    if (!meta) continue;
    const values = metadata.get(meta.property) ?? [];
    values.push(decodeMetaText(meta['#text']));
    metadata.set(meta.property, values);
  }
  return metadata;
}

/** Returns the record lists of `metadata`. Version 1 has one `pregnancy`, and all its `entries` in one value. */
function parseRecordLists(metadata: Map<string, string[]>): Record<string, unknown> {
  const checkJson = createJsonCheck();

  function parseValues(name: string): unknown[] {
    return (metadata.get(`${METADATA_PREFIX}:${name}`) ?? []).map((text): unknown => {
      checkText(text, checkJson);
      return JSON.parse(text);
    });
  }

  const listNames = ['pregnancy', 'pregnancies', 'babies', 'entries', 'photos'];
  const lists = Object.fromEntries(listNames.map((name) => [name, parseValues(name)[0]]));
  return { ...lists, entries: lists.entries ?? parseValues('entry') };
}

/** Reads the diary from the metadata of the EPUB whose entry names start with `rootPrefix`. */
export async function parseEpub(readText: EntryTextReader, rootPrefix: string): Promise<ParsedArchive> {
  const containerText = await readText(rootPrefix + CONTAINER_NAME, createXmlCheck());
  const { container } = parseOrReject(CONTAINER_NAME, () => containerSchema.parse(parseXml(containerText)));
  const packageName = rootPrefix + container.rootfiles.rootfile[0]['full-path'];
  const packageText = await readText(packageName, createXmlCheck());
  const metadata = parseOrReject(packageName, () => getMetadata(parseXml(packageText)));
  const getValue = (name: string): string => metadata.get(`${METADATA_PREFIX}:${name}`)?.[0] ?? '';

  if (getValue('format') !== FORMAT_IDENTIFIER) {
    throw new ArchiveError('otherBook', `${METADATA_PREFIX}:format is not ${FORMAT_IDENTIFIER}`);
  }
  const version = parseVersion(Number(getValue('version')));
  return parseOrReject(packageName, () => ({
    type: 'epub',
    exportedAt: exportedAtSchema.parse(getValue('exportedAt')),
    records: parseArchiveRecords(version, parseRecordLists(metadata)),
    photoNamePrefix: packageName.slice(0, packageName.lastIndexOf('/') + 1) + PHOTO_DIRECTORY,
  }));
}
