import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { photoPicker } from "./photoPicker";

jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));

const CAMERA = { source: "camera", maxCount: 5 };
const GALLERY = { source: "gallery", maxCount: 5 };

/** Decodes a URI such as "file:///4000x3000.heic", and saves its format as a file's content. */
function createManipulatorContext(uri) {
  let [width, height] = uri.match(/\d+/g)?.map(Number) ?? [];
  const saveAsync = async ({ format }) => {
    const file = new File(Paths.cache, crypto.randomUUID());
    file.write(format);
    return { uri: file.uri, width, height };
  };
  return {
    release() {},
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      [width, height] = [width * scale, height * scale];
      return this;
    },
    async renderAsync() {
      if (!width) throw new Error("Cannot decode the image");
      return { width, height, saveAsync, release() {} };
    },
  };
}

function createPickerResult(...sizes) {
  return { canceled: false, assets: sizes.map((size) => ({ uri: `file:///${size}.heic` })) };
}

async function pickFromGallery(...sizes) {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(createPickerResult(...sizes));
  return (await photoPicker.pickPhotos(GALLERY)).photos;
}

beforeEach(() => {
  jest.mocked(ImageManipulator.manipulate).mockImplementation(createManipulatorContext);
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
});

it.each([
  ["4000x3000", 2400, 1800],
  ["3000x4000", 1800, 2400],
  ["800x600", 800, 600],
])("stores a %s photo at %i by %i", async (size, width, height) => {
  expect(await pickFromGallery(size)).toMatchObject([{ width, height }]);
});

it("stores a HEIC photo as a JPEG in the document directory", async () => {
  const [photo] = await pickFromGallery("800x600");

  const file = new File(photoPicker.getPhotoUri(photo));
  expect(file.uri).toContain(Paths.document.uri);
  expect(await file.text()).toBe("jpeg");
});

it("keeps the first maxCount photos, in order, when the gallery returns more", async () => {
  const photos = await pickFromGallery("1x9", "2x9", "3x9", "4x9", "5x9", "6x9");

  expect(photos.map(({ width }) => width)).toEqual([1, 2, 3, 4, 5]);
});

it("rejects when a selected file cannot be decoded", async () => {
  await expect(pickFromGallery("800x600", "corrupt")).rejects.toThrow("Cannot decode");
});

it("reports a canceled picker", async () => {
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos(CAMERA)).toEqual({ status: "canceled" });
});

it("reports a denied camera permission without launching the camera", async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhotos(CAMERA)).toEqual({ status: "denied" });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it("reports the storage permission that Android 9 denies at launch", async () => {
  const error = Object.assign(new Error(), { code: "ERR_USER_REJECTED_PERMISSIONS" });
  jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValue(error);

  expect(await photoPicker.pickPhotos(CAMERA)).toEqual({ status: "denied" });
});

it("recovers the photo taken while Android had killed the app", async () => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(createPickerResult("800x600"));

  expect(await photoPicker.recoverPendingPhotos()).toMatchObject([{ width: 800, height: 600 }]);
});

it.each([null, { canceled: true, assets: null }, { code: "ERR_FAILED", message: "Failed" }])(
  "recovers no photo from the pending result %j",
  async (pendingResult) => {
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(pendingResult);

    expect(await photoPicker.recoverPendingPhotos()).toEqual([]);
  },
);

it("deletes a photo's file, and ignores a second deletion", async () => {
  const [photo] = await pickFromGallery("800x600");

  await photoPicker.deletePhoto(photo);
  await photoPicker.deletePhoto(photo);

  expect(new File(photoPicker.getPhotoUri(photo)).exists).toBe(false);
});
