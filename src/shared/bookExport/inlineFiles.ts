import type { FileSystem } from '@/src/shared/services/FileSystem';
import { yieldIfBusy } from '@/src/shared/tasks/yieldIfBusy';

/** The user's text never matches, because its quotes are escaped. */
const FILE_NAME_PATTERN = /(?<=src="|url\(")(\w+\.(?:jpg|ttf))/;

/** `String.fromCharCode` takes each byte as an argument, and engines limit their number. */
const CHUNK_LENGTH = 0x2000;

function encodeDataUri(fileName: string, bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    chunks.push(
      Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + CHUNK_LENGTH)) as string,
    );
  }
  const mimeType = fileName.endsWith('.ttf') ? 'font/ttf' : 'image/jpeg';
  return `data:${mimeType};base64,${btoa(chunks.join(''))}`;
}

/** One character outside ASCII would make the engine store the whole document at two bytes a character. */
function escapeNonAscii(markup: string): string {
  return Array.from(markup, (character) =>
    character < '\x80' ? character : `&#${character.codePointAt(0)};`,
  ).join('');
}

/** Returns `html` in ASCII, with a `data:` URI for each image and font that it names in `directoryUri`. */
export async function inlineFiles(
  fileSystem: FileSystem,
  directoryUri: string,
  html: string,
): Promise<string> {
  const outputParts: string[] = [];
  for (const line of html.split('\n')) {
    await yieldIfBusy();
    // `split` returns the captured file names at the odd indexes.
    for (const [index, part] of `${line}\n`.split(FILE_NAME_PATTERN).entries()) {
      outputParts.push(
        index % 2 === 1
          ? encodeDataUri(part, await fileSystem.readFile(`${directoryUri}/${part}`))
          : escapeNonAscii(part),
      );
    }
  }
  return outputParts.join('');
}
