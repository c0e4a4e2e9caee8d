import type { IsoDate } from '@/src/shared/dates/calendarDate';

/** Android's picker throws above this. */
export const MAX_SELECTION_COUNT = 100;

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** The picker's copy in the cache directory, with its metadata. It can be HEIC. */
  uri: string;
  /** Null for a camera photo, and for a library photo without a date, such as one from a messenger. */
  takenDate: IsoDate | null;
}

export type PhotoPickResult =
  { status: 'picked'; photos: PickedPhoto[] } | { status: 'canceled' } | { status: 'denied' };

export interface PhotoPicker {
  /** `selectionLimit` is from 1 to `MAX_SELECTION_COUNT`. The camera takes one photo. */
  pickPhotos(source: PhotoSource, selectionLimit: number): Promise<PhotoPickResult>;
  /** Returns the photos picked while Android had killed the app, once. */
  getPendingPhotoUris(): Promise<string[]>;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageFile extends ImageSize {
  uri: string;
}

/** A decoded image whose EXIF orientation is already applied. */
export interface DecodedImage extends ImageSize {
  /** Writes the pixels, scaled to `size`, to the cache directory as a JPEG without the source's metadata. */
  saveJpeg(size: ImageSize, quality: number): Promise<ImageFile>;
  release(): void;
}

export interface PhotoResizer {
  /** Rejects if `uri` is missing or is not an image. */
  decodeImage(uri: string): Promise<DecodedImage>;
}

export interface SystemSettings {
  openSettings(): Promise<void>;
}

export interface PhotoServices {
  photoPicker: PhotoPicker;
  photoResizer: PhotoResizer;
  systemSettings: SystemSettings;
}
