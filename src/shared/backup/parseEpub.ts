import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { ArchiveError } from '@/src/shared/archive/archiveErrors';
import { FORMAT_IDENTIFIER } from '@/src/shared/archive/archiveFormat';
import { checkText, createJsonCheck, createXmlCheck } from '@/src/shared/archive/structureCheck';
import { CONTAINER_NAME, METADATA_PREFIX, PHOTO_DIRECTORY } from '@/src/shared/book/epubNames';
import { yieldIfBusy } from '@/src/shared/tasks/yieldIfBusy';
import {
  exportedAtSchema,
  parseArchiveRecords,
  parseOrReject,
  parseVersion,
  type EntryTextReader,
  type ParsedArchive,
} from './archiveSchemas';

const LONG_TEXT_NODE = />([^<>]{1000,})(?=<)/g;
/** XML cannot hold a NUL. */
const TEXT_PLACEHOLDER = /\0(\d+)\0/g;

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
    // Parsing the text of a `meta` needs about 37 times its size in memory, and the manifest is not read.
    stopNodes: ['*.meta', '*.manifest'],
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
async function parseMetadata(source: string): Promise<Map<string, string[]>> {
  // The parser steps through text one character at a time and cannot yield, so it gets the index of each long text.
  const longTexts: string[] = [];
  const shortSource = source.replace(
    LONG_TEXT_NODE,
    (_node, text: string) => `>\0${longTexts.push(text) - 1}\0`,
  );
  await yieldIfBusy();
  const packageDocument = parseXml(shortSource);

  const metadata = new Map<string, string[]>();
  for (const element of packageSchema.safeParse(packageDocument).data?.package.metadata.meta ?? []) {
    await yieldIfBusy();
    const meta = metaSchema.safeParse(element).data;
    if (!meta) continue;
    const values = metadata.get(meta.property) ?? [];
    const text = meta['#text'].replace(
      TEXT_PLACEHOLDER,
      (_placeholder, index: string) => longTexts[Number(index)] ?? '',
    );
    values.push(decodeMetaText(text));
    metadata.set(meta.property, values);
  }
  return metadata;
}

/** Returns the record lists of `metadata`. Version 1 has one `pregnancy`, and all its `entries` in one value. */
async function parseRecordLists(metadata: Map<string, string[]>): Promise<Record<string, unknown>> {
  const checkJson = createJsonCheck();

  async function parseValues(name: string): Promise<unknown[]> {
    const values: unknown[] = [];
    for (const text of metadata.get(`${METADATA_PREFIX}:${name}`) ?? []) {
      await checkText(text, checkJson);
      values.push(JSON.parse(text));
    }
    return values;
  }

  const lists: Record<string, unknown> = {};
  for (const name of ['pregnancy', 'pregnancies', 'babies', 'entries', 'photos'])
    lists[name] = (await parseValues(name))[0];
  return { ...lists, entries: lists.entries ?? (await parseValues('entry')) };
}

/** Reads the diary from the metadata of the EPUB whose entry names start with `rootPrefix`. */
export async function parseEpub(readText: EntryTextReader, rootPrefix: string): Promise<ParsedArchive> {
  const containerText = await readText(rootPrefix + CONTAINER_NAME, createXmlCheck());
  const { container } = await parseOrReject(CONTAINER_NAME, () =>
    containerSchema.parse(parseXml(containerText)),
  );
  const packageName = rootPrefix + container.rootfiles.rootfile[0]['full-path'];
  const packageText = await readText(packageName, createXmlCheck());
  const metadata = await parseOrReject(packageName, () => parseMetadata(packageText));
  const getValue = (name: string): string => metadata.get(`${METADATA_PREFIX}:${name}`)?.[0] ?? '';

  if (getValue('format') !== FORMAT_IDENTIFIER) {
    throw new ArchiveError('otherBook', `${METADATA_PREFIX}:format is not ${FORMAT_IDENTIFIER}`);
  }
  const version = await parseVersion(Number(getValue('version')));
  return parseOrReject(packageName, async () => ({
    type: 'epub',
    exportedAt: exportedAtSchema.parse(getValue('exportedAt')),
    records: await parseArchiveRecords(version, await parseRecordLists(metadata)),
    photoNamePrefix: packageName.slice(0, packageName.lastIndexOf('/') + 1) + PHOTO_DIRECTORY,
  }));
}
