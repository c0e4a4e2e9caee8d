import { selectRecordSet } from '@/src/shared/storage/recordSetRepository';
import type { ArchiveContent } from './archiveSchemas';
import type { BackupContext } from './BackupContext';
import { previewRestore, type RestorePreview } from './restorePlan';
import { stageArchive } from './stageArchive';
import type { TaskControl } from './taskControl';
import { runCleanupSteps } from './temporaryFiles';

export interface CheckedArchive {
  archive: ArchiveContent;
  preview: RestorePreview;
}

/** Stages the document picker's copy at `uri` and compares it with the phone's records. Always deletes the copy. */
export async function checkPickedFile(
  context: BackupContext,
  uri: string,
  control: TaskControl,
): Promise<CheckedArchive> {
  try {
    const phoneRecords = await context.storage.runOperation(selectRecordSet);
    const archive = await stageArchive(context, uri, control);
    return { archive, preview: previewRestore(phoneRecords, archive) };
  } finally {
    await runCleanupSteps([() => context.fileSystem.deletePath(uri)]);
  }
}
