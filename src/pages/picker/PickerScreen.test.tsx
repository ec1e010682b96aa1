import { screen } from "@testing-library/react-native";

import { createErrorResponse, mockApi, renderScreen, setOnline } from "../../testing";
import { PickerScreen } from "./PickerScreen";

function mockOptions(labels) {
  const items = labels.map((label) => ({ id: label, label }));
  mockApi("GET /food-options", { items, nextCursor: null });
}

async function pickOption(user, buttonName) {
  await user.press(await screen.findByRole("button", { name: buttonName }));
  await screen.findByText("Today it’s", {}, { timeout: 5000 });
  return screen.getByRole("heading", { name: /^(Pho|Tacos)$/ }).props.children;
}

it("shows a different option after Again", async () => {
  mockOptions(["Pho", "Tacos"]);
  const { user } = await renderScreen(<PickerScreen />);

  const firstResult = await pickOption(user, "Pick");

  expect(await pickOption(user, "Again")).not.toBe(firstResult);
});

it("repeats the only option after Again", async () => {
  mockOptions(["Pho"]);
  const { user } = await renderScreen(<PickerScreen />);

  await pickOption(user, "Pick");

  expect(await pickOption(user, "Again")).toBe("Pho");
});

it("picks from the cached options while offline", async () => {
  mockOptions(["Pho"]);
  const { user } = await renderScreen(<PickerScreen />);
  await screen.findByText("1 option");

  await setOnline(false);

  expect(await pickOption(user, "Pick")).toBe("Pho");
});

it("disables Pick without options", async () => {
  mockOptions([]);
  await renderScreen(<PickerScreen />);

  expect(await screen.findByRole("button", { name: "Pick" })).toBeDisabled();
});

it("adds a suggestion to the options", async () => {
  mockOptions([]);
  mockApi("POST /food-options", ({ body }) => ({ id: "new", label: body.label }));
  const { user } = await renderScreen(<PickerScreen />);

  await user.press(await screen.findByRole("button", { name: "Pizza" }));

  expect(await screen.findByRole("button", { name: "Remove Pizza" })).toBeOnTheScreen();
});

it("removes an option", async () => {
  mockOptions(["Pho", "Ramen"]);
  mockApi("DELETE /food-options/:id", {});
  const { user } = await renderScreen(<PickerScreen />);

  await user.press(await screen.findByRole("button", { name: "Remove Pho" }));

  expect(await screen.findByText("1 option")).toBeOnTheScreen();
  expect(screen.queryByText("Pho")).toBeNull();
});

it("keeps a duplicate in the field and shows why", async () => {
  mockOptions(["Pho"]);
  const fieldErrors = { label: "duplicate_food_option" };
  mockApi("POST /food-options", createErrorResponse(422, fieldErrors.label, { fieldErrors }));
  const { user } = await renderScreen(<PickerScreen />);

  await user.type(await screen.findByLabelText("Add an option"), "pho", { submitEditing: true });

  expect(await screen.findByText("That’s already on your list.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Add an option")).toHaveDisplayValue("pho");
});
