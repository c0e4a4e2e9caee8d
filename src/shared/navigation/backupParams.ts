export type BackupParams = {
  Restore: undefined;
};
