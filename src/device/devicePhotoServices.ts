import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import type { PhotoServices } from '@/src/shared/services/photoServices';

export const devicePhotoServices: PhotoServices = {
  photoPicker: {
    async pickPhotos(source, selectionLimit) {
      if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
        return { status: 'denied' };
      }
      const result = await (source === 'camera'
        ? ImagePicker.launchCameraAsync()
        : ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit }));
      if (result.canceled) return { status: 'canceled' };
      return { status: 'picked', uris: result.assets.map((asset) => asset.uri) };
    },
    async getPendingPhotoUris() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? (result.assets ?? []).map((asset) => asset.uri) : [];
    },
  },
  photoResizer: {
    async decodeImage(uri) {
      const context = ImageManipulator.manipulate(uri);
      const image = await context.renderAsync();
      return {
        width: image.width,
        height: image.height,
        async saveJpeg(resize, quality) {
          const output = resize ? await context.resize(resize).renderAsync() : image;
          return output.saveAsync({ format: SaveFormat.JPEG, compress: quality });
        },
        release() {
          image.release();
          context.release();
        },
      };
    },
  },
  systemSettings: { openSettings },
};
