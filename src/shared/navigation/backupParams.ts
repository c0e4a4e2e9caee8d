export type BackupParams = {
  Book: undefined;
  BookTitle: undefined;
  BookCover: undefined;
  BookContents: undefined;
  /** Opens at the cover without `sectionId`. */
  BookPreview: { sectionId?: string } | undefined;
  /** `isSaveOnly` hides Share: Delete all empties the cache, from which a shared file may still be read. */
  FullBackup: { isSaveOnly: boolean } | undefined;
  Restore: undefined;
  DeleteAll: undefined;
};
