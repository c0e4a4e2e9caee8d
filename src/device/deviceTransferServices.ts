import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import type { TransferServices } from '@/src/shared/services/transferServices';

export const deviceTransferServices: TransferServices = {
  documentPicker: {
    pickDocument: async () => (await getDocumentAsync({ type: '*/*' })).assets?.[0]?.uri ?? null,
  },
  directoryPicker: {
    async pickDirectory() {
      const directory = await Directory.pickDirectoryAsync().catch(() => null);
      if (!directory) return null;
      return {
        listFileNames: () => directory.list().map((child) => child.name),
        async copyFile(sourceUri) {
          const source = new File(sourceUri);
          await source.copy(directory);
          return directory.list().find((child) => child.name === source.name)?.size ?? 0;
        },
      };
    },
  },
  shareSheet: { shareFile: (uri, { mimeType, uti }) => shareAsync(uri, { mimeType, UTI: uti }) },
  imageCache: {
    async clearCache() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  },
};
