import { plural, t } from '@lingui/core/macro';
import { showDialog } from '@/src/shared/stores/dialogStore';

export async function confirmSaveWithoutPhotos(photoCount: number): Promise<boolean> {
  const choice = await showDialog({
    title: plural(photoCount, { one: 'Save without the new photo?', other: 'Save without # new photos?' }),
    message: plural(photoCount, {
      one: 'It still couldn’t be stored, and this is its only copy. Saving now loses it for good.',
      other:
        'They still couldn’t be stored, and these are their only copies. Saving now loses them for good.',
    }),
    actions: [
      {
        label: plural(photoCount, { one: 'Save without it', other: 'Save without them' }),
        value: 'save',
        variant: 'danger',
      },
    ],
    cancelLabel: t`Keep editing`,
  });
  return choice === 'save';
}
