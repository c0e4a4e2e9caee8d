import { formatByteCount } from '@/src/shared/formatting/backupText';
import { formatInteger } from '@/src/shared/formatting/numbers';
import { ArchiveError, CopyFailedError, InsufficientSpaceError, type ArchiveErrorReason } from './errors';
import { ARCHIVE_LIMITS } from './limits';

interface FailureText {
  title: string;
  message: string;
}

const CAUSES: Record<ArchiveErrorReason, string> = {
  unrecognized:
    'Choose a .pregbackup file, or a diary e-book that Tenmoon made. If it is inside a ZIP, unzip it first.',
  damaged: 'It is damaged or incomplete. Copy it to this phone again, or try another backup.',
  otherBook: 'It is another book. Only a diary e-book that Tenmoon made can be restored.',
  missingPhoto: 'A photo is missing from it. Try the original file, or another backup.',
  newerVersion: 'A newer version of Tenmoon made this file. Update the app, then choose the file again.',
  fileTooLarge: `It is too large: the limit is ${formatByteCount(ARCHIVE_LIMITS.fileTooLarge)} a file.`,
  tooManyEntries: `It is too large: the limit is ${formatInteger(ARCHIVE_LIMITS.tooManyEntries)} items in a file.`,
  photoTooLarge: `It is too large: the limit is ${formatByteCount(ARCHIVE_LIMITS.photoTooLarge)} a photo.`,
  textTooLarge: `It is too large: the limit is ${formatByteCount(ARCHIVE_LIMITS.textTooLarge)} of text.`,
};

function describeStorageFailure(error: Error, title: string): FailureText {
  if (error instanceof InsufficientSpaceError) {
    const size = formatByteCount(error.missingByteCount);
    return { title: 'Not enough space', message: `Free up ${size} on this phone, then try again.` };
  }
  return { title, message: 'Check that your phone has free space, then try again.' };
}

export function describeRestoreFailure(error: Error): FailureText {
  if (!(error instanceof ArchiveError)) return describeStorageFailure(error, 'The restore didn’t finish');
  const title =
    error.reason === 'newerVersion' ? 'Please update Tenmoon' : 'This file is not a backup from the app';
  return { title, message: CAUSES[error.reason] };
}

export function describeExportFailure(error: Error): FailureText {
  const title = 'The file couldn’t be made';
  if (error instanceof ArchiveError) return { title, message: CAUSES[error.reason] };
  if (error instanceof CopyFailedError) {
    return {
      title: 'The backup wasn’t saved',
      message: 'That folder didn’t take the whole file. Check its free space, or choose another folder.',
    };
  }
  return describeStorageFailure(error, title);
}
