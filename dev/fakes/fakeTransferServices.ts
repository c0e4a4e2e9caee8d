import { v4 as createUuid } from 'uuid';
import { getPickedDocumentDirectoryUri, getPrintDirectoryUri } from '@/src/shared/backup/temporaryFiles';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { PageFormat, TransferServices } from '@/src/shared/services/transferServices';

export interface FakeTransferServices extends TransferServices {
  /** The content of each shared file, by file name. */
  sharedFiles: Map<string, Uint8Array>;
  /** The content of the directory that the directory picker returns, by file name. */
  savedFiles: Map<string, Uint8Array>;
  /** Each pick takes the first of these. With none left, the document picker is canceled. */
  documentsToPick: Uint8Array[];
  /** What the printer received, in order. Its file holds the HTML, since only a browser can make a PDF. */
  printJobs: { html: string; format: PageFormat }[];
}

function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

export function createFakeTransferServices(fileSystem: FileSystem): FakeTransferServices {
  const sharedFiles = new Map<string, Uint8Array>();
  const savedFiles = new Map<string, Uint8Array>();
  const documentsToPick: Uint8Array[] = [];
  const printJobs: FakeTransferServices['printJobs'] = [];

  async function pickDocument(): Promise<string | null> {
    const bytes = documentsToPick.shift();
    if (!bytes) return null;
    const uri = `${getPickedDocumentDirectoryUri(fileSystem)}/${createUuid()}`;
    fileSystem.createDirectory(getPickedDocumentDirectoryUri(fileSystem));
    fileSystem.writeFile(uri, bytes);
    return uri;
  }

  async function copyFile(sourceUri: string): Promise<number> {
    const fileName = getFileName(sourceUri);
    if (savedFiles.has(fileName)) throw new Error(`EEXIST: ${fileName} already exists`);
    const bytes = await fileSystem.readFile(sourceUri);
    savedFiles.set(fileName, bytes);
    return bytes.length;
  }

  async function shareFile(uri: string): Promise<void> {
    sharedFiles.set(getFileName(uri), await fileSystem.readFile(uri));
  }

  async function printToPdf(html: string, format: PageFormat): Promise<string> {
    printJobs.push({ html, format });
    const uri = `${getPrintDirectoryUri(fileSystem)}/${createUuid()}.pdf`;
    fileSystem.createDirectory(getPrintDirectoryUri(fileSystem));
    fileSystem.writeFile(uri, new TextEncoder().encode(html));
    return uri;
  }

  return {
    sharedFiles,
    savedFiles,
    documentsToPick,
    printJobs,
    documentPicker: { pickDocument },
    directoryPicker: { pickDirectory: async () => ({ copyFile }) },
    shareSheet: { shareFile },
    printer: { printToPdf },
    fontFiles: { readHeadingFont: async () => new TextEncoder().encode('font') },
    imageCache: { clearCache: async () => undefined },
  };
}
