export type PhotoSource = 'camera' | 'library';

/** `uris` are the picker's copies in the cache directory. */
export type PhotoPickResult =
  { status: 'picked'; uris: string[] } | { status: 'canceled' } | { status: 'denied' };

export interface PhotoPicker {
  pickPhotos(source: PhotoSource, selectionLimit: number): Promise<PhotoPickResult>;
  /** Returns the photos picked while Android had killed the app, once. */
  getPendingPhotoUris(): Promise<string[]>;
}

export interface ImageSize {
  width: number;
  height: number;
}

/** A decoded image whose EXIF orientation is already applied. */
export interface DecodedImage extends ImageSize {
  /** Writes a JPEG without metadata to the cache directory. `resize` names one edge, or is null to keep the size. */
  saveJpeg(
    resize: { width: number } | { height: number } | null,
    quality: number,
  ): Promise<ImageSize & { uri: string }>;
  release(): void;
}

export interface PhotoResizer {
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
