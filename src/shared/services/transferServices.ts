export interface DocumentPicker {
  /** Returns the URI of the picker's copy in the cache directory, or null on cancel. */
  pickDocument(): Promise<string | null>;
}

export interface PickedDirectory {
  listFileNames(): string[];
  /** Copies the file `sourceUri` here under its own name, and returns the size of the copy in bytes. */
  copyFile(sourceUri: string): Promise<number>;
}

export interface DirectoryPicker {
  /** Returns null on cancel. */
  pickDirectory(): Promise<PickedDirectory | null>;
}

export interface ShareOptions {
  mimeType: string;
  /** The iOS uniform type identifier. */
  uti: string;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the file was shared. */
  shareFile(uri: string, options: ShareOptions): Promise<void>;
}

export interface ImageCache {
  clearCache(): Promise<void>;
}

export interface TransferServices {
  documentPicker: DocumentPicker;
  directoryPicker: DirectoryPicker;
  shareSheet: ShareSheet;
  imageCache: ImageCache;
}
