export const FORMAT_IDENTIFIER = 'pregcal-backup';
export const FORMAT_VERSION = 2;

/** The content of a file to export. */
export interface ArchiveLayout {
  /** Content by ZIP entry name, in the order of writing. Photos follow it. */
  entries: Record<string, string | Uint8Array>;
  /** A photo's ZIP entry name is this prefix followed by its `fileName`. */
  photoNamePrefix: string;
}
