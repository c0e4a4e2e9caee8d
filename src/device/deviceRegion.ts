import { getLocales } from 'expo-localization';
import type { Region } from '@/src/shared/services/Region';

export const deviceRegion: Region = {
  getRegionCode: () => getLocales()[0].regionCode,
};
