import { t } from '@lingui/core/macro';
import {
  ArchiveError,
  CopyFailedError,
  type ArchiveErrorReason,
  type LimitName,
} from '@/src/shared/archive/archiveErrors';
import { ARCHIVE_LIMITS } from '@/src/shared/archive/limits';
import { getFailureCause, InsufficientSpaceError } from '@/src/shared/errors/failureCause';
import { formatFailureAdvice } from '@/src/shared/errors/formatFailure';
import { SystemUiError, type SystemUi } from '@/src/shared/errors/SystemUiError';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { formatByteCount } from './backupText';

interface FailureText {
  title: string;
  message: string;
}

function formatLimit(limit: LimitName): string {
  const size = formatByteCount(ARCHIVE_LIMITS[limit]);
  const count = formatInteger(ARCHIVE_LIMITS[limit]);
  switch (limit) {
    case 'maxFileByteCount':
      return t`It is too large: the limit is ${size} a file.`;
    case 'maxPhotoByteCount':
      return t`It is too large: the limit is ${size} a photo.`;
    case 'maxTextByteCount':
      return t`It is too large: the limit is ${size} of text.`;
    case 'maxEntryCount':
      return t`It is too large: the limit is ${count} items in a file.`;
    case 'maxContainerCount':
      return t`It is too large: the limit is ${count} records.`;
    case 'maxValueCount':
      return t`It is too large: the limit is ${count} values in its records.`;
  }
}

function formatReason(reason: ArchiveErrorReason): string {
  switch (reason) {
    case 'unrecognized':
      return t`Choose a .pregbackup file, or a diary e-book that Tenmoon made.`;
    case 'damaged':
      return t`It is damaged or incomplete. Keep this file: it may be your only copy. If you have it elsewhere too, copy it to this phone again.`;
    case 'missingPhoto':
      return t`A photo is missing from it. Keep this file: it may be your only copy. If you have the original, try that.`;
    case 'otherBook':
      return t`It is another book. Only a diary e-book that Tenmoon made can be restored.`;
    case 'newerVersion':
      return t`A newer version of Tenmoon made this file. Update the app, then choose the file again.`;
    case 'zip64':
      return t`It is a ZIP64 archive, which Tenmoon can’t open. Unzip it, then choose the backup inside, or zip its contents again as an ordinary ZIP.`;
    case 'encrypted':
      return t`It is protected by a password. Unzip it, then choose the backup inside, or zip its contents again without a password.`;
    case 'unknownCompression':
      return t`It is compressed in a way that Tenmoon can’t open. Unzip it, then choose the backup inside, or zip its contents again as an ordinary ZIP.`;
    case 'nested':
      return t`It is a ZIP with another file inside. Unzip it, then choose the .pregbackup or .epub file that it holds.`;
    default:
      return formatLimit(reason);
  }
}

function describeSystemUiFailure(systemUi: SystemUi): FailureText {
  switch (systemUi) {
    case 'shareSheet':
      return {
        title: t`Sharing didn’t work`,
        message: t`Your phone couldn’t pass the file on. Please try again.`,
      };
    case 'directoryPicker':
      return {
        title: t`The folder didn’t open`,
        message: t`Your phone couldn’t open that folder. Try again, or choose another.`,
      };
    case 'documentPicker':
      return {
        title: t`The file didn’t open`,
        message: t`Your phone couldn’t fetch it. If it is in the cloud, download it first.`,
      };
  }
}

/** `title` is for an error that has no title of its own. */
function describeTaskFailure(error: Error, title: string): FailureText {
  if (error instanceof InsufficientSpaceError) {
    const size = formatByteCount(error.missingByteCount);
    return { title: t`Not enough space`, message: t`Free up ${size} on this phone, then try again.` };
  }
  if (getFailureCause(error) === 'diskFull')
    return { title: t`Not enough space`, message: formatFailureAdvice(error) };
  if (error instanceof SystemUiError) return describeSystemUiFailure(error.systemUi);
  return { title, message: formatFailureAdvice(error) };
}

export function describeRejection(reason: ArchiveErrorReason): FailureText {
  const title =
    reason === 'newerVersion' ? t`Please update Tenmoon` : t`This file is not a backup from the app`;
  return { title, message: formatReason(reason) };
}

export function describeRestoreFailure(error: Error): FailureText {
  if (error instanceof ArchiveError) return describeRejection(error.reason);
  return describeTaskFailure(error, t`The restore didn’t finish`);
}

export function describeExportFailure(error: Error): FailureText {
  const title = t`The file couldn’t be made`;
  if (error instanceof ArchiveError) return { title, message: formatReason(error.reason) };
  if (error instanceof CopyFailedError) {
    return {
      title: t`The backup wasn’t saved`,
      message: t`That folder didn’t take the whole file. It may be full or read-only, so try another, or use Share.`,
    };
  }
  return describeTaskFailure(error, title);
}
