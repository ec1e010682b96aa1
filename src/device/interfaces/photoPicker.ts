export const MAX_PHOTO_SIDE_PIXELS = 2400;
export const PHOTO_JPEG_QUALITY = 0.85;

/**
 * A JPEG in the app's persistent storage, safe to save in a queue or a draft. It carries no URI,
 * because iOS moves the app's directory at each update: call `getPhotoUri` at the time of use.
 */
export interface Photo {
  fileName: string;
  width: number;
  height: number;
}

export type PhotoSource = "camera" | "gallery";

export interface PickPhotosOptions {
  source: PhotoSource;
  /** The most photos to select from the gallery. The camera always returns one. */
  maxCount: number;
}

/** Only the camera can be `denied`: the system's gallery picker needs no permission. */
export type PickPhotosResult =
  { status: "picked"; photos: Photo[] } | { status: "canceled" } | { status: "denied" };

export interface PhotoPicker {
  /** Rejects when there is no camera or a selected file cannot be decoded. */
  pickPhotos(options: PickPhotosOptions): Promise<PickPhotosResult>;
  /** Returns, once, the photos picked while Android had killed the app behind the picker. */
  recoverPendingPhotos(): Promise<Photo[]>;
  /** Returns a URI for `<Image>` and `Uploader.upload`. */
  getPhotoUri(photo: Photo): string;
  /** Frees the file of an uploaded or discarded photo. Deleting twice is a no-op. */
  deletePhoto(photo: Photo): Promise<void>;
}
