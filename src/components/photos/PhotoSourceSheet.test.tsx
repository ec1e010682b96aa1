import { screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";

import { getButton, renderScreen } from "../../testing";
import { PhotoSourceSheet } from "./PhotoSourceSheet";

const onPick = jest.fn();

function OpenSheet() {
  const [isVisible, setIsVisible] = useState(true);
  const onClose = () => setIsVisible(false);
  return (
    <PhotoSourceSheet
      visible={isVisible}
      onClose={onClose}
      target={{ type: "document", typeId: "type-1" }}
      onBusyChange={jest.fn()}
      onPick={onPick}
      maxCount={2}
    />
  );
}

async function renderDeniedCamera() {
  const result = await renderScreen(<OpenSheet />);
  result.adapters.photoPicker.isCameraDenied = true;
  await result.user.press(getButton("Take a photo"));
  await screen.findByText(/isn’t allowed to use the camera/);
  return result;
}

it("returns the camera's photo and closes", async () => {
  const { user, adapters } = await renderScreen(<OpenSheet />);

  await user.press(getButton("Take a photo"));

  await waitFor(() => expect(onPick).toHaveBeenCalledWith(adapters.photoPicker.storedPhotos));
  expect(screen.queryByText("Add a photo")).not.toBeOnTheScreen();
});

it("limits a gallery selection to maxCount", async () => {
  const { user, adapters } = await renderScreen(<OpenSheet />);
  adapters.photoPicker.selectionCount = 5;

  await user.press(getButton("Choose from your photos"));

  await waitFor(() => expect(onPick.mock.lastCall[0]).toHaveLength(2));
});

it("returns nothing when the user cancels the picker", async () => {
  const { user, adapters } = await renderScreen(<OpenSheet />);
  adapters.photoPicker.selectionCount = 0;

  await user.press(getButton("Choose from your photos"));

  expect(onPick).not.toHaveBeenCalled();
});

it("falls back to the gallery when the camera is denied", async () => {
  const { user } = await renderDeniedCamera();

  await user.press(getButton("Choose from your photos"));

  await waitFor(() => expect(onPick).toHaveBeenCalledTimes(1));
});

it("links to the system settings when the camera is denied", async () => {
  const { user, adapters } = await renderDeniedCamera();

  await user.press(screen.getByText("Open settings"));

  expect(adapters.systemSettings.openCount).toBe(1);
});

it("says so when the selected file cannot be decoded", async () => {
  const { user, adapters } = await renderScreen(<OpenSheet />);
  jest.spyOn(adapters.photoPicker, "pickPhotos").mockRejectedValue(new Error("decoding failed"));

  await user.press(getButton("Choose from your photos"));

  expect(await screen.findByText("Couldn’t open that photo. Try another one.")).toBeOnTheScreen();
});
