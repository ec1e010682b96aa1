import { ApiError, createServerError } from "../../api/ApiError";
import { endSessionIfExpired } from "../../api/client";
import type { UploadResponse } from "../../api/generated/types.gen";
import type { Uploader, UploadRequest } from "../../device";
import type { Session } from "../session/sessionStore";

export type ImageUpload = Pick<UploadRequest, "fileUri" | "onProgress">;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function isUploadResponse(body: unknown): body is UploadResponse {
  return typeof body === "object" && body !== null && "key" in body;
}

/** Uploads a JPEG or PNG. Rejects with an `ApiError`, like every other call to the server. */
export async function uploadImage(
  uploader: Uploader,
  { apiUrl, authHeaders }: Pick<Session, "apiUrl" | "authHeaders">,
  upload: ImageUpload,
): Promise<UploadResponse> {
  const response = await uploader
    .upload({ ...upload, url: `${apiUrl}/media`, headers: authHeaders })
    .catch((error: unknown) => {
      throw new ApiError("network", `Upload failed without a response: ${String(error)}`);
    });

  const body = parseJson(response.body);
  if (response.status >= 400) {
    const error = createServerError(body, response.status);
    endSessionIfExpired(error, authHeaders.Authorization);
    throw error;
  }
  // A captive portal answers 200 with its own page.
  if (!isUploadResponse(body)) {
    throw new ApiError("network", `Upload response with status ${response.status} has no key`);
  }
  return body;
}
