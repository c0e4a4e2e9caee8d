import { plural } from '@lingui/core/macro';

export function formatUndatedCount(photoCount: number): string {
  return plural(photoCount, { one: '# photo needs a date', other: '# photos need a date' });
}

export function formatSkippedCount(photoCount: number): string {
  return plural(photoCount, {
    one: '# photo that your diary already has is skipped.',
    other: '# photos that your diary already has are skipped.',
  });
}
