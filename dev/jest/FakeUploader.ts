import type { Uploader, UploadRequest, UploadResponse } from "../../src/device";

export class FakeUploader implements Uploader {
  readonly requests: UploadRequest[] = [];
  /** Outcomes of the next uploads, in order; an Error rejects. When empty, uploads succeed. */
  readonly queuedOutcomes: (UploadResponse | Promise<UploadResponse> | Error)[] = [];

  async upload(request: UploadRequest): Promise<UploadResponse> {
    const key = `media-${this.requests.push(request)}`;
    const outcome = this.queuedOutcomes.shift() ?? { status: 201, body: JSON.stringify({ key }) };
    if (outcome instanceof Error) {
      throw outcome;
    }
    const response = await outcome;
    request.onProgress?.(1);
    return response;
  }
}
