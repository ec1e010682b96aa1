import { screen, waitFor } from "@testing-library/react-native";

import {
  createAdminMe,
  createErrorResponse,
  createNetworkError,
  enterText,
  getButton,
  mockApi,
  renderScreen,
} from "../../../testing";
import { createMember, mockMembers } from "../../../testing/teamFactories";
import { RateFormScreen } from "./RateFormScreen";

const SET_RATE = "POST /memberships/:id/rates";

async function fillForm(amount: string, effectiveDate?: string) {
  const { user } = await renderScreen(
    <RateFormScreen route={{ params: { membershipId: "membership-2" } }} />,
    { me: createAdminMe() },
  );
  await screen.findByText("Currently $19.00 per hour");
  await enterText("New rate", amount);
  if (effectiveDate) {
    await user.press(getButton(/Takes effect on/));
    await enterText("Date picker", effectiveDate);
  }
  return user;
}

beforeEach(() => {
  mockMembers([createMember()]);
  mockApi("GET /memberships/:id/rates", {
    items: [{ hourlyRate: 1900, effectiveDate: "2020-11-02", source: "admin" }],
    nextCursor: null,
  });
});

it("sends minor units and leaves today's date to the server", async () => {
  const requests = mockApi(SET_RATE);
  const user = await fillForm("20.5");

  await user.press(getButton("Save rate"));

  expect(await screen.findByText("Rate saved")).toBeOnTheScreen();
  expect(requests).toMatchObject([{ body: { hourlyRate: 2050, effectiveDate: null } }]);
});

it("saves a future rate without a confirmation", async () => {
  const requests = mockApi(SET_RATE);
  const user = await fillForm("21", "2099-02-01");

  await user.press(getButton("Save rate"));

  await waitFor(() => expect(requests).toMatchObject([{ body: { effectiveDate: "2099-02-01" } }]));
});

it("backdates only after a confirmation", async () => {
  const requests = mockApi(SET_RATE);
  const user = await fillForm("21", "2021-01-04");
  await user.press(getButton("Save rate"));
  expect(await screen.findByText(/from Jan 4, 2021 will be repriced at \$21.00/)).toBeOnTheScreen();
  expect(requests).toHaveLength(0);

  await user.press(getButton("Backdate rate"));

  await waitFor(() => expect(requests).toMatchObject([{ body: { effectiveDate: "2021-01-04" } }]));
});

it.each([
  ["2020-11-02", /replaces the \$19.00 rate/],
  ["2020-10-01", /applies until Nov 2, 2020, when \$19.00 takes over/],
])("says how a rate from %s meets the existing one", async (effectiveDate, expected) => {
  await fillForm("21", effectiveDate);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each(["", "0", "abc"])("refuses the amount %j", async (amount) => {
  const requests = mockApi(SET_RATE);
  const user = await fillForm(amount);

  await user.press(getButton("Save rate"));

  expect(await screen.findByRole("alert")).toBeOnTheScreen();
  expect(requests).toHaveLength(0);
});

it("shows a closed month under the date", async () => {
  const fieldErrors = { effectiveDate: "month_closed" };
  mockApi(SET_RATE, createErrorResponse(409, "month_closed", { fieldErrors }));
  const user = await fillForm("21", "2021-01-04");
  await user.press(getButton("Save rate"));

  await user.press(await screen.findByRole("button", { name: "Backdate rate" }));

  expect(await screen.findByText(/That month is closed/)).toBeOnTheScreen();
});

it("keeps the amount after a failed save", async () => {
  mockApi(SET_RATE, createNetworkError());
  const user = await fillForm("21");

  await user.press(getButton("Save rate"));

  expect(await screen.findByText(/Can’t reach Daymark/)).toBeOnTheScreen();
  expect(screen.getByLabelText("New rate")).toHaveDisplayValue("21");
});
