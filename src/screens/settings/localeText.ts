import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Language } from '@/src/shared/i18n/language';
import type { Region } from '@/src/shared/settings/settings';

/** Each is in its own language, so that a user who cannot read the current one finds it. */
// eslint-disable-next-line lingui/no-unlocalized-strings
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ja: '日本語' };

export const REGION_TEXTS: Record<Region, { name: MessageDescriptor; description: MessageDescriptor }> = {
  JP: { name: msg`Japan`, description: msg`Japan’s checkups, weight guide and maternity leave` },
  GB: { name: msg`United Kingdom`, description: msg`US and UK guidance, and UK maternity leave` },
  other: { name: msg`US or elsewhere`, description: msg`US and UK guidance` },
};
