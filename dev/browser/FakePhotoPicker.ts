import {
  MAX_PHOTO_SIDE_PIXELS,
  PHOTO_JPEG_QUALITY,
  type Photo,
  type PhotoPicker,
  type PickPhotosOptions,
  type PickPhotosResult,
} from "../../src/device";

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = "image/*";
  input.multiple = isMultiple;
  input.hidden = true;
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.click();
  });
}

async function drawScaledImage(file: File): Promise<OffscreenCanvas> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext("2d")?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas;
}

function openPhotoCache(): Promise<Cache> {
  return caches.open("photos");
}

/** Camera and gallery are both a file dialog. Photos survive a reload in the Cache API. */
export class FakePhotoPicker implements PhotoPicker {
  private readonly objectUrls = new Map<string, string>();

  constructor(private readonly isCameraDenied: boolean) {}

  /** Must finish before the app starts, because `getPhotoUri` is synchronous. */
  async loadStoredPhotos(): Promise<void> {
    const cache = await openPhotoCache();
    for (const request of await cache.keys()) {
      const response = await cache.match(request);
      if (response) {
        const fileName = new URL(request.url).pathname.slice(1);
        this.objectUrls.set(fileName, URL.createObjectURL(await response.blob()));
      }
    }
  }

  async pickPhotos({ source, maxCount }: PickPhotosOptions): Promise<PickPhotosResult> {
    if (source === "camera" && this.isCameraDenied) {
      return { status: "denied" };
    }
    const files = await chooseFiles(source === "gallery" && maxCount > 1);
    if (files.length === 0) {
      return { status: "canceled" };
    }
    const photos = await Promise.all(files.slice(0, maxCount).map((file) => this.storeFile(file)));
    return { status: "picked", photos };
  }

  async recoverPendingPhotos(): Promise<Photo[]> {
    return [];
  }

  getPhotoUri(photo: Photo): string {
    return this.objectUrls.get(photo.fileName) ?? "about:invalid";
  }

  async deletePhoto(photo: Photo): Promise<void> {
    this.objectUrls.delete(photo.fileName);
    await (await openPhotoCache()).delete(`/${photo.fileName}`);
  }

  private async storeFile(file: File): Promise<Photo> {
    const canvas = await drawScaledImage(file);
    const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: PHOTO_JPEG_QUALITY });
    const fileName = `${crypto.randomUUID()}.jpg`;
    await (await openPhotoCache()).put(`/${fileName}`, new Response(jpeg));
    this.objectUrls.set(fileName, URL.createObjectURL(jpeg));
    return { fileName, width: canvas.width, height: canvas.height };
  }
}
