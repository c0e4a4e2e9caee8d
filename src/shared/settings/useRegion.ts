import { useState } from 'react';
import { useServices } from '@/src/shared/services/useServices';

/** Returns the ISO 3166-1 code of the phone's region, read once at mount. */
export function useRegion(): string | null {
  const { region } = useServices();
  const [regionCode] = useState(() => region.getRegionCode());
  return regionCode;
}
