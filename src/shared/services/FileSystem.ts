export interface FileReadHandle {
  /** Returns a new array, with fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface FileWriteHandle {
  appendBytes(bytes: Uint8Array): void;
  close(): void;
}

/** Files by URI. A method is synchronous exactly where its expo-file-system call is. */
export interface FileSystem {
  /** Directory URIs have no trailing slash. */
  readonly documentDirectoryUri: string;
  readonly cacheDirectoryUri: string;
  getAvailableByteCount(): number;
  /** Returns whether `uri` is an existing file or directory. */
  hasPath(uri: string): boolean;
  /** Returns 0 for a missing file. */
  getFileSize(uri: string): number;
  /** Returns milliseconds since the epoch, or null for a missing file. */
  getModificationTime(uri: string): number | null;
  /** Creates missing parents too, and accepts an existing directory. */
  createDirectory(uri: string): void;
  /** Returns the names of the direct children. Throws if the directory is missing. */
  listDirectory(uri: string): string[];
  /** Deletes a file, or a directory with its contents. Throws if `uri` is missing. */
  deletePath(uri: string): void;
  readFile(uri: string): Promise<Uint8Array>;
  /** Creates or overwrites a file. Throws if its directory is missing. */
  writeFile(uri: string, bytes: Uint8Array): void;
  /** Rejects if `destinationUri` exists or its directory is missing. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Renames a directory in one step, which needs no free space. Rejects if `destinationUri` exists. */
  moveDirectory(sourceUri: string, destinationUri: string): Promise<void>;
  /** Throws if the file is missing. */
  openForReading(uri: string): FileReadHandle;
  /** Creates an empty file and opens it. Throws if the file exists or its directory is missing. */
  openForWriting(uri: string): FileWriteHandle;
  /** Returns a URI from which an image view can load the file `uri`. */
  getImageSourceUri(uri: string): string;
}
