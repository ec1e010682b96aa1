import { fireEvent, screen } from "@testing-library/react-native";

import { API_URL, getButton, renderScreen, setOnline, TEST_TOKEN } from "../../testing";
import type { PhotoReference } from "./PhotoImage";
import { PhotoThumbnail } from "./PhotoThumbnail";

const onPress = jest.fn();
const getImage = () => screen.getByRole("img", { name: "Page 1" });

function renderThumbnail(photo: PhotoReference = "key-1") {
  return renderScreen(<PhotoThumbnail photo={photo} label="Page 1" style={{}} onPress={onPress} />);
}

it("requests the thumbnail with the session's token", async () => {
  await renderThumbnail();

  expect(getImage()).toHaveProp("source", {
    uri: `${API_URL}/media/key-1?variant=thumbnail`,
    headers: { Authorization: `Bearer ${TEST_TOKEN}` },
  });
});

it("shows a photo that is not uploaded yet from the phone", async () => {
  await renderThumbnail({ fileName: "photo-1.jpg", width: 30, height: 40 });

  expect(getImage()).toHaveProp("source", { uri: "file:///photos/photo-1.jpg" });
});

it("shows a spinner until the image has loaded", async () => {
  await renderThumbnail();
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();

  fireEvent(getImage(), "load", { width: 30, height: 40 });

  expect(screen.queryByLabelText("Loading")).not.toBeOnTheScreen();
});

it("retries a failed image on press instead of opening it", async () => {
  const { user } = await renderThumbnail();
  fireEvent(getImage(), "error");

  await user.press(getButton("Page 1 didn’t load. Retry"));

  expect(getImage()).toBeOnTheScreen();
  expect(onPress).not.toHaveBeenCalled();
});

it("retries a failed image when the phone is back online", async () => {
  await renderThumbnail();
  await setOnline(false);
  fireEvent(getImage(), "error");

  await setOnline(true);

  expect(getImage()).toBeOnTheScreen();
});
