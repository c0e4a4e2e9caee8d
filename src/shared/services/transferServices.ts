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
