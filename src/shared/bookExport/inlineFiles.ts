/** `String.fromCharCode` takes each byte as an argument, and engines limit their number. */
const CHUNK_LENGTH = 0x2000;

export function encodeDataUri(mimeType: string, bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    chunks.push(
      Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + CHUNK_LENGTH)) as string,
    );
  }
  return `data:${mimeType};base64,${btoa(chunks.join(''))}`;
}
