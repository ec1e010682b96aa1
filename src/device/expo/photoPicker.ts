import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat, type ImageResult } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import {
  MAX_PHOTO_SIDE_PIXELS,
  PHOTO_JPEG_QUALITY,
  type Photo,
  type PhotoPicker,
  type PickPhotosResult,
} from "../interfaces/photoPicker";
import { hasNativeErrorCode } from "./errors";

const PHOTO_DIRECTORY_NAME = "photos";

// Full quality, because `encodeJpeg` does the one lossy pass.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: "images", quality: 1 };

function getPhotoFile(photo: Photo): File {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, photo.fileName);
}

async function encodeJpeg(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // The picker may report a size of 0, so the decoded image decides.
  let image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PIXELS) {
    const original = image;
    const longSide = width > height ? "width" : "height";
    image = await context.resize({ [longSide]: MAX_PHOTO_SIDE_PIXELS }).renderAsync();
    original.release();
  }
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  image.release();
  context.release();
  return jpeg;
}

/** Moves a JPEG out of the cache directory, which the system may empty at any time. */
async function persistJpeg({ uri, width, height }: ImageResult): Promise<Photo> {
  const photo = { fileName: `${randomUUID()}.jpg`, width, height };
  new Directory(Paths.document, PHOTO_DIRECTORY_NAME).create({ idempotent: true });
  await new File(uri).move(getPhotoFile(photo));
  return photo;
}

async function importAssets(assets: ImagePicker.ImagePickerAsset[]): Promise<Photo[]> {
  const jpegs: ImageResult[] = [];
  // One at a time: a decoded 48-megapixel photo takes about 190 MB.
  for (const asset of assets) {
    jpegs.push(await encodeJpeg(asset.uri));
  }
  return Promise.all(jpegs.map(persistJpeg));
}

async function importResult(
  result: ImagePicker.ImagePickerResult,
  maxCount: number,
): Promise<PickPhotosResult> {
  if (result.canceled) {
    return { status: "canceled" };
  }
  // Android's fallback for phones without the system photo picker ignores `selectionLimit`.
  return { status: "picked", photos: await importAssets(result.assets.slice(0, maxCount)) };
}

async function takePhoto(): Promise<PickPhotosResult> {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) {
    return { status: "denied" };
  }
  try {
    return await importResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS), 1);
  } catch (error) {
    // Android 9 and older also ask for storage access, when the camera launches.
    if (hasNativeErrorCode(error, "ERR_USER_REJECTED_PERMISSIONS")) {
      return { status: "denied" };
    }
    throw error;
  }
}

async function selectPhotos(maxCount: number): Promise<PickPhotosResult> {
  const result = await ImagePicker.launchImageLibraryAsync({
    ...PICKER_OPTIONS,
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  return importResult(result, maxCount);
}

export const photoPicker: PhotoPicker = {
  pickPhotos: ({ source, maxCount }) =>
    source === "camera" ? takePhoto() : selectPhotos(maxCount),

  async recoverPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? importAssets(result.assets ?? []) : [];
  },

  getPhotoUri: (photo) => getPhotoFile(photo).uri,

  async deletePhoto(photo) {
    const file = getPhotoFile(photo);
    if (file.exists) {
      file.delete();
    }
  },
};
