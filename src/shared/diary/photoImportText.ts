import { plural, t } from '@lingui/core/macro';
import { getFailureCause } from '@/src/shared/errors/failureCause';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import { formatInteger } from '@/src/shared/i18n/numbers';
import type { PhotoSource } from '@/src/shared/services/photoServices';
import { UnreadableImageError } from './importPhoto';

export function formatUnreadableCount(photoCount: number): string {
  return plural(photoCount, {
    one: 'A photo couldn’t be saved. It is damaged, or in a format that this phone can’t open.',
    other: '# photos couldn’t be saved. They are damaged, or in a format that this phone can’t open.',
  });
}

export function formatImportFailure(photoCount: number, error: unknown): string {
  if (error instanceof UnreadableImageError) return formatUnreadableCount(photoCount);
  return formatFailure(
    plural(photoCount, { one: 'The photo couldn’t be saved.', other: '# photos couldn’t be saved.' }),
    error,
  );
}

export function formatPickerFailure(source: PhotoSource, error: unknown): string {
  if (getFailureCause(error) === 'diskFull') return formatImportFailure(1, error);
  return source === 'camera'
    ? t`The camera didn’t deliver a photo. Please try again.`
    : t`Your photo library didn’t deliver the photos. If they are in the cloud, download them first.`;
}

export function formatFoundPhotoCount(photoCount: number): string {
  const countText = formatInteger(photoCount);
  return plural(photoCount, { one: `${countText} photo was found`, other: `${countText} photos were found` });
}
