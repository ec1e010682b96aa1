import { screen } from "@testing-library/react-native";

import { createMe, createUser, getButton } from "../testing";
import { THREAD_ID } from "../testing/chatFactories";
import { createRequirement, mockRequirements } from "../testing/documentFactories";
import { FakeChatServer } from "../testing/FakeChatServer";
import { renderApp } from "../testing/renderApp";

const THREAD = { name: "Thread", params: { threadId: THREAD_ID } };
const ADD_DOCUMENT = { name: "AddDocument", params: { typeId: "type-1" } };

/** Takes a photo as it happens when Android destroys the app: `pickPhotos` never settles. */
async function takeUndeliveredPhoto(destination) {
  const result = await renderApp({ destination });
  const { photoPicker } = result.adapters;
  jest.spyOn(photoPicker, "pickPhotos").mockReturnValue(new Promise(() => {}));
  await result.user.press(await screen.findByRole("button", { name: "Add a photo" }));
  await result.user.press(getButton("Take a photo"));
  photoPicker.pendingPhotos = [photoPicker.createPhoto()];
  return result;
}

beforeEach(() => {
  new FakeChatServer();
  mockRequirements([createRequirement("missing")]);
});

it("opens the thread with the recovered photo in its composer", async () => {
  const { restart } = await takeUndeliveredPhoto(THREAD);

  await restart();

  expect(await screen.findByRole("button", { name: /^Remove Photo 1/ })).toBeOnTheScreen();
});

it("opens the document draft with the recovered photo", async () => {
  const { restart } = await takeUndeliveredPhoto(ADD_DOCUMENT);

  await restart();

  expect(await screen.findByText("1 of 5 pages")).toBeOnTheScreen();
});

it("does not give the pending photo to another user", async () => {
  const { adapters } = await takeUndeliveredPhoto(THREAD);
  screen.unmount();

  await renderApp({ adapters, me: createMe({ user: createUser({ id: "user-2" }) }) });

  await screen.findByRole("tab", { name: "Home" });
  expect(adapters.photoPicker.pendingPhotos).toHaveLength(1);
});
