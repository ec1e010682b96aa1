import { act, screen, waitFor } from "@testing-library/react-native";

import {
  createErrorResponse,
  createMe,
  createNetworkError,
  createUser,
  enterText,
  getButton,
  mockApi,
  renderScreen,
} from "../../../testing";
import { createDeferred } from "../../../testing/createDeferred";
import {
  createDocument,
  createRequirement,
  mockRequirements,
} from "../../../testing/documentFactories";
import { AddDocumentScreen } from "./AddDocumentScreen";

async function renderUpload(options = {}) {
  const result = await renderScreen(
    <AddDocumentScreen route={{ params: { typeId: "type-1" } }} />,
    options,
  );
  await screen.findByRole("button", { name: "Upload" });
  return result;
}

async function renderWithPages(pageCount) {
  const result = await renderUpload();
  result.adapters.photoPicker.selectionCount = pageCount;
  await result.user.press(getButton("Add a photo"));
  await result.user.press(getButton("Choose from your photos"));
  await screen.findByText(/^\d of 5 pages$/);
  return result;
}

function listUploadedFileNames({ uploader }) {
  return uploader.requests.map(({ fileUri }) => fileUri.split("/").at(-1));
}

function findSuccess() {
  return screen.findByText("Work permit uploaded");
}

let submissions;

beforeEach(() => {
  mockRequirements([createRequirement("missing")]);
  submissions = mockApi("POST /documents", createDocument());
});

describe("editing the draft", () => {
  it("disables Upload until there is a page", async () => {
    await renderUpload();

    expect(getButton("Upload")).toBeDisabled();
  });

  it("disables Upload while picked photos are being encoded", async () => {
    const { user, adapters } = await renderWithPages(1);
    jest.spyOn(adapters.photoPicker, "pickPhotos").mockReturnValue(new Promise(() => {}));
    await user.press(getButton("Add a page"));
    await user.press(getButton("Choose from your photos"));

    expect(getButton("Upload")).toBeDisabled();
  });

  it("offers no sixth page", async () => {
    await renderWithPages(6);

    expect(screen.getByText("5 of 5 pages")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add a page" })).toBeNull();
  });

  it("submits the pages in their new order", async () => {
    const { user, adapters } = await renderWithPages(3);
    await user.press(getButton("Move page 3 earlier"));
    await user.press(getButton("Upload"));
    await findSuccess();

    expect(listUploadedFileNames(adapters)).toEqual(["photo-1.jpg", "photo-3.jpg", "photo-2.jpg"]);
    expect(submissions[0].body.pageKeys).toEqual(["media-1", "media-2", "media-3"]);
  });

  it("deletes the file of a removed page", async () => {
    const { user, adapters } = await renderWithPages(2);
    await user.press(getButton("Remove page 1"));

    expect(adapters.photoPicker.storedPhotos).toMatchObject([{ fileName: "photo-2.jpg" }]);
  });

  it("deletes every file after a confirmed discard", async () => {
    const { user, adapters } = await renderWithPages(2);
    await user.press(getButton("Discard photos"));
    await user.press(getButton("Discard"));

    expect(await screen.findByText("Up to 5 pages")).toBeOnTheScreen();
    expect(adapters.photoPicker.storedPhotos).toEqual([]);
  });

  it("shows the expiry that the renewal period gives", async () => {
    mockRequirements([createRequirement("missing", { renewalDays: 30 })]);
    await renderUpload();

    expect(screen.getByText("Left empty, it’s valid until Apr 23, 2027.")).toBeOnTheScreen();
  });

  it("falls back to the gallery and a settings link when the camera is denied", async () => {
    const { user, adapters } = await renderUpload();
    adapters.photoPicker.isCameraDenied = true;
    await user.press(getButton("Add a photo"));
    await user.press(getButton("Take a photo"));
    expect(await screen.findByText("Open settings")).toBeOnTheScreen();
    await user.press(getButton("Choose from your photos"));

    expect(await screen.findByText("1 of 5 pages")).toBeOnTheScreen();
  });
});

describe("restarting", () => {
  it("keeps the pages and the expiry", async () => {
    const { user, restart } = await renderWithPages(2);
    await user.press(getButton("Expiry date (optional)"));
    await enterText("Date picker", "2028-01-31");
    await restart();
    await screen.findByText("2 of 5 pages");
    await user.press(getButton("Upload"));
    await findSuccess();

    expect(submissions[0].body).toMatchObject({ typeId: "type-1", expiresAt: "2028-01-31" });
  });

  it("hides the draft from the next user of the phone", async () => {
    const { adapters } = await renderWithPages(2);
    screen.unmount();
    await renderUpload({ adapters, me: createMe({ user: createUser({ id: "user-2" }) }) });

    expect(screen.getByText("Up to 5 pages")).toBeOnTheScreen();
  });
});

describe("uploading", () => {
  const UPLOADED = { status: 201, body: JSON.stringify({ key: "first-key" }) };

  it("shows each page's progress", async () => {
    const { user, adapters } = await renderWithPages(1);
    const response = createDeferred();
    adapters.uploader.queuedOutcomes.push(response.promise);
    await user.press(getButton("Upload"));
    await act(async () => adapters.uploader.requests[0].onProgress(0.4));

    expect(screen.getByLabelText("Uploading page 1")).toHaveAccessibilityValue({ now: 40 });
    response.resolve(UPLOADED);
    await findSuccess();
  });

  it("resends only the failed page on Retry", async () => {
    const { user, adapters } = await renderWithPages(3);
    adapters.uploader.queuedOutcomes.push(UPLOADED, new Error("connection lost"));
    await user.press(getButton("Upload"));
    await screen.findByText("1 page wasn’t sent");
    await user.press(getButton("Retry"));
    await findSuccess();

    expect(listUploadedFileNames(adapters).slice(3)).toEqual(["photo-2.jpg"]);
    expect(submissions).toMatchObject([
      { body: { pageKeys: ["first-key", "media-4", "media-3"] } },
    ]);
  });

  it("explains a page that the server cannot decode", async () => {
    const { user, adapters } = await renderWithPages(1);
    const error = { code: "corrupt_image", message: "", fieldErrors: {}, details: {} };
    adapters.uploader.queuedOutcomes.push({ status: 422, body: JSON.stringify(error) });
    await user.press(getButton("Upload"));

    expect(await screen.findByText(/That photo is damaged/)).toBeOnTheScreen();
  });

  it("repeats the idempotency key after a lost response", async () => {
    const lostSubmissions = mockApi("POST /documents", createNetworkError);
    const { user } = await renderWithPages(1);
    await user.press(getButton("Upload"));
    await screen.findByText("Not submitted yet. Your photos are kept.");
    submissions = mockApi("POST /documents", createDocument());
    await user.press(getButton("Retry"));
    await findSuccess();

    expect(submissions[0].body).toEqual(lostSubmissions[0].body);
  });

  it("uploads the pages again when the server no longer has them", async () => {
    submissions = mockApi("POST /documents", ({ body }) =>
      body.pageKeys[0] === "media-1" ? createErrorResponse(404, "not_found") : createDocument(),
    );
    const { user } = await renderWithPages(1);
    await user.press(getButton("Upload"));
    await findSuccess();

    expect(submissions.map(({ body }) => body.pageKeys)).toEqual([["media-1"], ["media-2"]]);
  });

  it("deletes the local photos after the upload", async () => {
    const { user, adapters } = await renderWithPages(2);
    await user.press(getButton("Upload"));

    await waitFor(() => expect(adapters.photoPicker.storedPhotos).toEqual([]));
  });
});
