import { yieldIfBusy } from '@/src/shared/tasks/yieldIfBusy';
import { assertWithinLimit } from './limits';

/** Receives a text's UTF-8 bytes in order, and throws as soon as parsing that text would exceed a limit. */
export type StructureCheck = (chunk: Uint8Array) => void;

const CHUNK_LENGTH = 0x10000;
/** Reused, because a new buffer for each text would add the diary's whole size to the peak memory. */
const CHUNK_BUFFER = new Uint8Array(CHUNK_LENGTH);

const QUOTE = 0x22;
const COMMA = 0x2c;
const LESS_THAN = 0x3c;
const OPEN_BRACKET = 0x5b;
const BACKSLASH = 0x5c;
const OPEN_BRACE = 0x7b;

function countBytes(bytes: Uint8Array, value: number): number {
  let count = 0;
  for (let index = bytes.indexOf(value); index >= 0; index = bytes.indexOf(value, index + 1)) count++;
  return count;
}

export function createSizeCheck(): StructureCheck {
  let byteCount = 0;
  return (chunk) => assertWithinLimit('maxTextByteCount', (byteCount += chunk.length));
}

export function createJsonCheck(): StructureCheck {
  let containerCount = 0;
  let valueCount = 0;
  let isInString = false;
  let isEscaped = false;

  return (chunk) => {
    for (let index = 0; index < chunk.length; index++) {
      const byte = chunk[index];
      if (isEscaped) isEscaped = false;
      else if (byte === QUOTE) isInString = !isInString;
      else if (isInString) isEscaped = byte === BACKSLASH;
      else if (byte === COMMA) assertWithinLimit('maxValueCount', ++valueCount);
      else if (byte === OPEN_BRACE || byte === OPEN_BRACKET)
        assertWithinLimit('maxContainerCount', ++containerCount);
    }
  };
}

/** JSON inside the XML gets a rough count here, which includes the user's text, and its exact check later. */
export function createXmlCheck(): StructureCheck {
  let tagCount = 0;
  let bracketCount = 0;

  return (chunk) => {
    tagCount += countBytes(chunk, LESS_THAN);
    bracketCount += countBytes(chunk, OPEN_BRACE) + countBytes(chunk, OPEN_BRACKET);
    assertWithinLimit('maxContainerCount', tagCount);
    assertWithinLimit('maxValueCount', bracketCount);
  };
}

export async function checkInChunks(bytes: Uint8Array, checkChunk: StructureCheck): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    await yieldIfBusy();
    checkChunk(bytes.subarray(offset, offset + CHUNK_LENGTH));
  }
}

/** Passes the UTF-8 bytes of `text` to `checkChunk`. Several texts count together if they share it. */
export async function checkText(text: string, checkChunk: StructureCheck): Promise<void> {
  for (let offset = 0; offset < text.length;) {
    await yieldIfBusy();
    const { read, written } = new TextEncoder().encodeInto(
      text.slice(offset, offset + CHUNK_LENGTH),
      CHUNK_BUFFER,
    );
    checkChunk(CHUNK_BUFFER.subarray(0, written));
    offset += read;
  }
}
