import { screen } from "@testing-library/react-native";

import {
  createAdminMe,
  createErrorResponse,
  createWorkplace,
  enterText,
  getButton,
  mockApi,
  renderScreen,
} from "../../../testing";
import { WorkplaceSettingsScreen } from "./WorkplaceSettingsScreen";

const SAVE = "PATCH /workplaces/settings";

async function renderSettings({ hasShifts = true } = {}) {
  mockApi("GET /workplaces/settings", { ...createWorkplace(), hasShifts });
  mockApi("GET /workplaces/options", {
    timeZones: [],
    currencies: [{ code: "EUR", name: "Euro" }],
  });
  const { user } = await renderScreen(<WorkplaceSettingsScreen />, { me: createAdminMe() });
  await screen.findByText("Currency");
  return user;
}

it("sends only the edited settings", async () => {
  const requests = mockApi(SAVE, {});
  const user = await renderSettings();
  await enterText("Weekly overtime after", "37.5");
  await user.press(getButton(/Week starts on/));
  await user.press(screen.getByRole("radio", { name: "Sunday" }));

  await user.press(getButton("Save changes"));

  expect(await screen.findByText("Workplace settings saved")).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ overtimeThresholdMinutes: 2250, weekStartDay: 6 });
});

it("shows the zone and currency as fixed once there is a shift", async () => {
  await renderSettings();

  expect(screen.getByText(/Time zone and currency are fixed/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Currency/ })).toBeNull();
});

it("warns that a new currency converts no rate", async () => {
  const user = await renderSettings({ hasShifts: false });

  await user.press(getButton(/Currency/));
  await user.press(screen.getByRole("radio", { name: /Euro/ }));

  expect(await screen.findByText(/aren’t converted/)).toBeOnTheScreen();
});

it.each([
  ["Keep records for", "729"],
  ["Weekly overtime after", "169"],
  ["Workplace name", " "],
])("refuses %s = %j", async (label, text) => {
  const requests = mockApi(SAVE, {});
  const user = await renderSettings();
  await enterText(label, text);

  await user.press(getButton("Save changes"));

  expect(await screen.findByRole("alert")).toBeOnTheScreen();
  expect(requests).toHaveLength(0);
});

it("shows the server's refusal of equal night times", async () => {
  const fieldErrors = { nightEnd: "night_hours_empty" };
  mockApi(SAVE, createErrorResponse(422, "night_hours_empty", { fieldErrors }));
  const user = await renderSettings();
  await user.press(getButton(/Night ends/));
  await enterText("Time picker", "22:00");

  await user.press(getButton("Save changes"));

  expect(await screen.findByText("Choose a different time from the start.")).toBeOnTheScreen();
});
