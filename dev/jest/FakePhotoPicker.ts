import type { Photo, PhotoPicker, PickPhotosOptions, PickPhotosResult } from "../../src/device";

export class FakePhotoPicker implements PhotoPicker {
  isCameraDenied = false;
  /** How many photos the user selects in the gallery; 0 cancels the camera too. */
  selectionCount = 1;
  pendingPhotos: Photo[] = [];
  /** The photos that were picked and not yet deleted. */
  storedPhotos: Photo[] = [];
  private createdCount = 0;

  /** Stores a new photo, named photo-1.jpg, photo-2.jpg and so on. */
  createPhoto(): Photo {
    this.createdCount += 1;
    const photo = { fileName: `photo-${this.createdCount}.jpg`, width: 1800, height: 2400 };
    this.storedPhotos.push(photo);
    return photo;
  }

  async pickPhotos({ source, maxCount }: PickPhotosOptions): Promise<PickPhotosResult> {
    if (source === "camera" && this.isCameraDenied) {
      return { status: "denied" };
    }
    if (this.selectionCount === 0) {
      return { status: "canceled" };
    }
    const photoCount = source === "camera" ? 1 : Math.min(this.selectionCount, maxCount);
    return {
      status: "picked",
      photos: Array.from({ length: photoCount }, () => this.createPhoto()),
    };
  }

  async recoverPendingPhotos(): Promise<Photo[]> {
    return this.pendingPhotos.splice(0);
  }

  getPhotoUri(photo: Photo): string {
    return `file:///photos/${photo.fileName}`;
  }

  async deletePhoto(photo: Photo): Promise<void> {
    this.storedPhotos = this.storedPhotos.filter(({ fileName }) => fileName !== photo.fileName);
  }
}
