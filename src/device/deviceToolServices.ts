import { openURL } from 'expo-linking';
import type { ToolServices } from '@/src/shared/services/toolServices';

export const deviceToolServices: ToolServices = {
  dialer: {
    async dialNumber(phoneNumber) {
      await openURL(`tel:${phoneNumber}`);
    },
  },
};
