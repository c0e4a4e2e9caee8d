import { getLocales } from 'expo-localization';
import type { SystemLocale } from '@/src/shared/services/SystemLocale';

export const deviceLocale: SystemLocale = {
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  getRegionCode: () => getLocales()[0].regionCode,
};
