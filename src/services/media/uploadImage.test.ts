import { setApiCredentials } from "../../api/client";
import { getErrorMessage } from "../../api/errors";
import type { UploadResponse } from "../../device";
import { createFakeAdapters } from "../../testing";
import { uploadImage } from "./uploadImage";

const SESSION = { apiUrl: "http://api.test", authHeaders: { Authorization: "Bearer token-1" } };
const FILE_URI = "file:///photos/photo-1.jpg";

function uploadWithOutcome(outcome: UploadResponse | Error) {
  const { uploader } = createFakeAdapters();
  uploader.queuedOutcomes.push(outcome);
  return uploadImage(uploader, SESSION, { fileUri: FILE_URI });
}

function createRefusal(status: number, code: string): UploadResponse {
  return { status, body: JSON.stringify({ code, message: code }) };
}

it("posts the file to /media with the session and reports progress", async () => {
  const { uploader } = createFakeAdapters();
  const onProgress = jest.fn();

  const { key } = await uploadImage(uploader, SESSION, { fileUri: FILE_URI, onProgress });

  expect(key).toBe("media-1");
  expect(uploader.requests).toMatchObject([
    { url: "http://api.test/media", fileUri: FILE_URI, headers: SESSION.authHeaders },
  ]);
  expect(onProgress).toHaveBeenCalledWith(1);
});

it.each([
  ["a lost connection", new Error("Network request failed")],
  ["a captive portal's page", { status: 200, body: "<html>Sign in to Wi-Fi</html>" }],
  ["a proxy's 502", { status: 502, body: "Bad Gateway" }],
])("rejects with a retryable error after %s", async (_description, outcome) => {
  await expect(uploadWithOutcome(outcome)).rejects.toMatchObject({ isRetryable: true });
});

it.each([
  [{ status: 413, body: "Content Too Large" }, "That’s too large to send."],
  [createRefusal(415, "unsupported_image_type"), "Only JPEG and PNG photos can be sent."],
  [createRefusal(415, "corrupt_image"), "That photo is damaged. Take or choose it again."],
])("explains the final refusal %j", async (response, expectedMessage) => {
  const error = await uploadWithOutcome(response).catch((caught) => caught);

  expect(error.isRetryable).toBe(false);
  expect(getErrorMessage(error)).toBe(expectedMessage);
});

it("ends a session that the server no longer accepts", async () => {
  const onExpired = jest.fn();
  setApiCredentials({ token: "token-1", onExpired });

  await uploadWithOutcome(createRefusal(401, "unauthenticated")).catch(() => undefined);

  expect(onExpired).toHaveBeenCalledTimes(1);
});
