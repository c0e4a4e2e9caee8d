import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { FONT_ASSETS } from '@/src/components/text/typography';
import type { FontFiles } from '@/src/shared/services/transferServices';

export const deviceFontFiles: FontFiles = {
  async readHeadingFont() {
    // In a release build this only copies the bundled file, as expo-font does at launch.
    const { localUri } = await Asset.fromModule(FONT_ASSETS.Fraunces_600SemiBold).downloadAsync();
    if (localUri === null) throw new Error('The heading font has no localUri');
    return new File(localUri).bytes();
  },
};
