import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import type { TransferServices } from '@/src/shared/services/transferServices';
import { deviceDirectoryPicker } from './deviceDirectoryPicker';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { deviceFontFiles } from './deviceFontFiles';
import { devicePrinter } from './devicePrinter';

export const deviceTransferServices: TransferServices = {
  documentPicker: deviceDocumentPicker,
  directoryPicker: deviceDirectoryPicker,
  shareSheet: { shareFile: (uri, { mimeType, uti }) => shareAsync(uri, { mimeType, UTI: uti }) },
  printer: devicePrinter,
  fontFiles: deviceFontFiles,
  imageCache: {
    async clearCache() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  },
};
