export type PhotoSource = 'camera' | 'library';

/** `uris` are the picker's copies in the cache directory, with their metadata. They can be HEIC. */
export type PhotoPickResult =
  { status: 'picked'; uris: string[] } | { status: 'canceled' } | { status: 'denied' };

export interface PhotoPicker {
  /** `selectionLimit` must be at least 1. The camera takes one photo. */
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
