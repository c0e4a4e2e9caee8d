export const FORMAT_IDENTIFIER = 'pregcal-backup';
export const FORMAT_VERSION = 2;

/** The content of a file to export. */
export interface ArchiveLayout {
  /** Text by ZIP entry name, in the order of writing. Photos follow it. */
  textEntries: Record<string, string>;
  /** A photo's ZIP entry name is this prefix followed by its `fileName`. */
  photoNamePrefix: string;
}
