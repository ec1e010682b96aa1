import { randomUUID } from "expo-crypto";
import { File, Paths, UploadType } from "expo-file-system";

import {
  UPLOAD_FIELD_NAME,
  UPLOAD_TIMEOUT_MS,
  type Uploader,
  type UploadRequest,
  type UploadResponse,
} from "../interfaces/uploader";

const PNG_DATA_URL_PREFIX = "data:image/png;base64,";

async function uploadFile(
  file: File,
  mimeType: string,
  { url, headers, onProgress }: UploadRequest,
): Promise<UploadResponse> {
  const { status, body } = await file.upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: UPLOAD_FIELD_NAME,
    mimeType,
    headers,
    // An iOS background session waits for connectivity instead of failing, which would hide Retry.
    sessionType: "foreground",
    signal: AbortSignal.timeout(UPLOAD_TIMEOUT_MS),
    onProgress: ({ bytesSent, totalBytes }) => {
      if (totalBytes > 0) {
        onProgress?.(bytesSent / totalBytes);
      }
    },
  });
  return { status, body };
}

/** The native uploader reads only files, so the PNG goes through a temporary one. */
async function uploadPngDataUrl(request: UploadRequest): Promise<UploadResponse> {
  const file = new File(Paths.cache, `${randomUUID()}.png`);
  file.create();
  try {
    file.write(request.fileUri.slice(PNG_DATA_URL_PREFIX.length), { encoding: "base64" });
    return await uploadFile(file, "image/png", request);
  } finally {
    file.delete();
  }
}

export const uploader: Uploader = {
  upload: async (request) =>
    request.fileUri.startsWith(PNG_DATA_URL_PREFIX)
      ? uploadPngDataUrl(request)
      : uploadFile(new File(request.fileUri), "image/jpeg", request),
};
