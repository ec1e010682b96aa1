export const UPLOAD_FIELD_NAME = "file";
export const UPLOAD_TIMEOUT_MS = 120_000;

export interface UploadRequest {
  /** A URI from `PhotoPicker.getPhotoUri`, or the signature pad's PNG data URL. */
  fileUri: string;
  url: string;
  headers: Record<string, string>;
  /** Receives the fraction of bytes sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface UploadResponse {
  status: number;
  /** Unparsed, since a proxy's 413 or 502 is not JSON. */
  body: string;
}

export interface Uploader {
  /**
   * Posts the file as multipart form data. Resolves for every HTTP status, and rejects on a
   * network failure or after `UPLOAD_TIMEOUT_MS`.
   */
  upload(request: UploadRequest): Promise<UploadResponse>;
}
