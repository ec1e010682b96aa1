import { File, UploadType } from "expo-file-system";

import { UPLOAD_TIMEOUT_MS } from "../interfaces/uploader";
import { uploader } from "./uploader";

const PHOTO_REQUEST = {
  fileUri: "file:///photos/1.jpg",
  url: "https://api.example/media",
  headers: { Authorization: "Bearer token" },
};
const SIGNATURE_REQUEST = { ...PHOTO_REQUEST, fileUri: `data:image/png;base64,${btoa("ink")}` };

const uploadFile = jest.spyOn(File.prototype, "upload");

beforeEach(() => {
  uploadFile.mockResolvedValue({ status: 201, body: "{}", headers: {} });
});

it("posts a photo as the multipart field `file`, with the headers", async () => {
  await uploader.upload(PHOTO_REQUEST);

  const [url, options] = uploadFile.mock.calls[0];
  expect(url).toBe(PHOTO_REQUEST.url);
  expect(options).toMatchObject({
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    mimeType: "image/jpeg",
    headers: PHOTO_REQUEST.headers,
  });
});

it("resolves with the status and plain-text body of a refusal", async () => {
  uploadFile.mockResolvedValue({ status: 413, body: "Content Too Large", headers: {} });

  expect(await uploader.upload(PHOTO_REQUEST)).toEqual({ status: 413, body: "Content Too Large" });
});

it("reports progress as a fraction, once the total is known", async () => {
  const onProgress = jest.fn();
  await uploader.upload({ ...PHOTO_REQUEST, onProgress });
  const [, options] = uploadFile.mock.calls[0];

  options.onProgress({ bytesSent: 0, totalBytes: -1 });
  options.onProgress({ bytesSent: 50, totalBytes: 200 });

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

it("aborts after UPLOAD_TIMEOUT_MS", async () => {
  const createTimeoutSignal = jest.spyOn(AbortSignal, "timeout");

  await uploader.upload(PHOTO_REQUEST);

  expect(createTimeoutSignal).toHaveBeenCalledWith(UPLOAD_TIMEOUT_MS);
  expect(uploadFile.mock.calls[0][1].signal).toBe(createTimeoutSignal.mock.results[0].value);
});

it("uploads the decoded bytes of a PNG data URL", async () => {
  uploadFile.mockImplementation(async function (_url, { mimeType }) {
    return { status: 201, body: `${mimeType} ${await this.text()}` };
  });

  expect((await uploader.upload(SIGNATURE_REQUEST)).body).toBe("image/png ink");
});

it("deletes the temporary PNG when the network fails", async () => {
  uploadFile.mockRejectedValue(new Error("Network failure"));

  await expect(uploader.upload(SIGNATURE_REQUEST)).rejects.toThrow("Network failure");
  expect(uploadFile.mock.contexts[0].exists).toBe(false);
});
