import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '@/src/shared/services/FileSystem';

export function createBlob(bytes: Uint8Array, type?: string): Blob {
  return new Blob([bytes as Uint8Array<ArrayBuffer>], { type });
}

/** Opens the browser's file chooser, and copies the choice to `directoryUri` as the phone's pickers do. */
export async function chooseFiles(
  fileSystem: FileSystem,
  directoryUri: string,
  attributes: { accept?: string; multiple?: boolean },
): Promise<string[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => {
      const uri = `${directoryUri}/${createUuid()}`;
      fileSystem.createDirectory(directoryUri);
      fileSystem.writeFile(uri, new Uint8Array(await file.arrayBuffer()));
      return uri;
    }),
  );
}

export async function downloadFile(fileSystem: FileSystem, uri: string): Promise<void> {
  const href = URL.createObjectURL(createBlob(await fileSystem.readFile(uri), 'application/octet-stream'));
  // A page cannot make a PDF, so the fake printer's file holds HTML, which the browser can open and print.
  const download = uri.slice(uri.lastIndexOf('/') + 1).replace(/\.pdf$/, '.pdf.html');
  Object.assign(document.createElement('a'), { href, download }).click();
}
