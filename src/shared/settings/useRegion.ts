import { useState } from 'react';
import { useServices } from '@/src/shared/services/useServices';
import { regionSchema, type Region } from './settings';
import { useSettings } from './useSettings';

/** Returns the ISO 3166-1 code of the phone's region, read once at mount. */
export function useSystemRegionCode(): string | null {
  const { locale } = useServices();
  const [regionCode] = useState(() => locale.getRegionCode());
  return regionCode;
}

/** Returns the region whose guidance is shown: the setting, or without one the phone's. */
export function useRegion(): Region {
  const systemRegionCode = useSystemRegionCode();
  return useSettings().region ?? regionSchema.catch('other').parse(systemRegionCode);
}
