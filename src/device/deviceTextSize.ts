import { Dimensions } from 'react-native';
import type { TextSize } from '@/src/shared/services/TextSize';

export const deviceTextSize: TextSize = {
  getFontScale: () => Dimensions.get('window').fontScale,
  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
