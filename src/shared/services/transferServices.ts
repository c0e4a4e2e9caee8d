import type { ShareOptions } from './shareOptions';

export interface DocumentPicker {
  /** Returns the URI of a temporary copy, which the caller deletes, or null on cancel. */
  pickDocument(): Promise<string | null>;
}

export interface PickedDirectory {
  /**
   * Copies the file `sourceUri` here, and returns the size of the copy in bytes. It never overwrites: for an
   * existing name Android picks another, and iOS rejects.
   */
  copyFile(sourceUri: string): Promise<number>;
}

export interface DirectoryPicker {
  /** Returns null on cancel. */
  pickDirectory(): Promise<PickedDirectory | null>;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the file was shared. */
  shareFile(uri: string, options: ShareOptions): Promise<void>;
}

export interface ImageCache {
  clearCache(): Promise<void>;
}

/** In points, of which an inch has 72. */
export interface PageFormat {
  width: number;
  height: number;
  /** The margin on each side, for iOS. Android reads it from the HTML's `@page` rule, so state it there too. */
  margin?: number;
}

export interface Printer {
  /**
   * Returns the URI of a new PDF in the cache directory, which the caller moves or deletes. `html` can load images
   * and fonts from `data:` URIs only.
   */
  printToPdf(html: string, format: PageFormat): Promise<string>;
}

export interface FontFiles {
  /** Returns the bundled TrueType file of the headings, which a book embeds. */
  readHeadingFont(): Promise<Uint8Array>;
}

export interface TransferServices {
  documentPicker: DocumentPicker;
  directoryPicker: DirectoryPicker;
  shareSheet: ShareSheet;
  printer: Printer;
  fontFiles: FontFiles;
  imageCache: ImageCache;
}
