import {
  UPLOAD_FIELD_NAME,
  UPLOAD_TIMEOUT_MS,
  type Uploader,
  type UploadRequest,
  type UploadResponse,
} from "../../src/device";
import { fetchBlob } from "./fetchBlob";

/** Uploads with XMLHttpRequest, since `fetch` reports no progress. */
export class FakeUploader implements Uploader {
  async upload({ fileUri, url, headers, onProgress }: UploadRequest): Promise<UploadResponse> {
    const form = new FormData();
    form.append(UPLOAD_FIELD_NAME, await fetchBlob(fileUri));

    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open("POST", url);
      request.timeout = UPLOAD_TIMEOUT_MS;
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.ontimeout = ({ type }) =>
        reject(new Error(`POST ${url} ended with the ${type} event`));
      request.send(form);
    });
  }
}
