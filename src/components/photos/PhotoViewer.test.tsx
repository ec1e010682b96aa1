import { fireEvent, screen } from "@testing-library/react-native";

import { API_URL, getButton, renderScreen } from "../../testing";
import { PhotoViewer } from "./PhotoViewer";

const PAGES = [
  { photo: "key-1", label: "Page 1" },
  { photo: "key-2", label: "Page 2" },
];
const onClose = jest.fn();

function renderViewer(initialIndex: number | null, photos = PAGES) {
  return renderScreen(
    <PhotoViewer photos={photos} initialIndex={initialIndex} onClose={onClose} />,
  );
}

it("renders nothing while closed", async () => {
  await renderViewer(null);

  expect(screen.queryByRole("img")).not.toBeOnTheScreen();
});

it("opens the full-size photo at initialIndex", async () => {
  await renderViewer(1);

  expect(screen.getByText("2 of 2")).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: "Page 2" }).props.source.uri).toBe(
    `${API_URL}/media/key-2`,
  );
});

it("pages with the Next button", async () => {
  const { user } = await renderViewer(0);

  await user.press(getButton("Next photo"));

  expect(await screen.findByRole("heading", { name: "Page 2" })).toBeOnTheScreen();
  expect(getButton("Next photo")).toBeDisabled();
});

it("has no pager for one photo", async () => {
  await renderViewer(0, PAGES.slice(0, 1));

  expect(screen.queryByText("1 of 1")).not.toBeOnTheScreen();
});

it("loads a failed photo again on Retry", async () => {
  const { user } = await renderViewer(0);
  fireEvent(screen.getByRole("img", { name: "Page 1" }), "error");

  await user.press(screen.getByText("Retry"));

  expect(screen.getByRole("img", { name: "Page 1" })).toBeOnTheScreen();
  expect(screen.queryByText("Couldn’t load this photo")).not.toBeOnTheScreen();
});

it("closes with the Close button", async () => {
  const { user } = await renderViewer(0);

  await user.press(getButton("Close"));

  expect(onClose).toHaveBeenCalledTimes(1);
});
