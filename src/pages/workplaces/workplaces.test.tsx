import { screen } from "@testing-library/react-native";

import {
  createAdminMe,
  createErrorResponse,
  createMe,
  createMembership,
  createNetworkError,
  createWorkplace,
  enterText,
  getButton,
  mockApi,
  renderScreen,
} from "../../testing";
import { renderApp } from "../../testing/renderApp";
import { WorkplaceSwitcher } from "./WorkplaceSwitcher";

jest.mock("expo-localization", () => ({
  useLocales: () => undefined,
  getLocales: () => [{ languageCode: "en", regionCode: "KR", currencyCode: "KRW" }],
  getCalendars: () => [{ timeZone: "Asia/Seoul", uses24hourClock: true, firstWeekday: 1 }],
}));

const newUser = createMe({ memberships: [] });
const secondMembership = createMembership({
  id: "membership-2",
  role: "admin",
  workplace: createWorkplace({ id: "workplace-2", name: "Harbor Books" }),
});
const twoWorkplaces = createMe({ memberships: [createMembership(), secondMembership] });

describe("Join", () => {
  async function submitInviteCode(code: string, me = newUser) {
    const { user } = await renderApp({ me, destination: { name: "JoinWorkplace" } });
    // The tabs must open from the join response alone.
    mockApi("GET /me", createNetworkError());
    await enterText("Invite code", code);
    await user.press(getButton("Join workplace"));
  }

  it("normalizes the code and opens the worker's tabs", async () => {
    const requests = mockApi("POST /workplaces/join", createMembership());

    await submitInviteCode("k7m-2qx ");

    expect(await screen.findByRole("tab", { name: "Records" })).toBeOnTheScreen();
    expect(requests[0]?.body).toEqual({ inviteCode: "K7M2QX" });
  });

  it("switches to a second workplace", async () => {
    mockApi("POST /workplaces/join", secondMembership);

    await submitInviteCode("K7M2QX", createMe());

    expect(await screen.findByRole("tab", { name: "Payroll" })).toBeOnTheScreen();
  });

  it("returns to the tabs when the user is already a member", async () => {
    mockApi("POST /workplaces/join", createMembership());

    await submitInviteCode("K7M2QX", createMe());

    expect(await screen.findByRole("tab", { name: "Records" })).toBeOnTheScreen();
  });

  it.each([
    ["invite_code_unknown", /can’t find that code/],
    ["invite_code_expired", /code has expired/],
  ])("reports %s", async (code, expectedText) => {
    mockApi(
      "POST /workplaces/join",
      createErrorResponse(422, code, { fieldErrors: { inviteCode: code } }),
    );

    await submitInviteCode("K7M2QX");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("reports an incomplete code", async () => {
    await submitInviteCode("K7M");

    expect(await screen.findByText("Enter all 6 characters.")).toBeOnTheScreen();
  });
});

describe("Create", () => {
  async function fillForm() {
    mockApi("GET /workplaces/options", {
      timeZones: [
        { name: "Asia/Seoul", label: "Korean Time", utcOffsetMinutes: 540 },
        { name: "America/St_Johns", label: "Newfoundland Time", utcOffsetMinutes: -210 },
      ],
      currencies: [{ code: "KRW", name: "South Korean Won" }],
    });
    const { user } = await renderApp({ me: newUser, destination: { name: "CreateWorkplace" } });
    await screen.findByRole("button", { name: "Time zone, Seoul" });
    await enterText("Workplace name", "행복카페");
    mockApi("GET /me", createAdminMe());
    return user;
  }

  it("defaults to the phone's time zone and currency, and opens the admin's tabs", async () => {
    const requests = mockApi("POST /workplaces", createAdminMe().memberships[0]);
    const user = await fillForm();

    await user.press(getButton("Create workplace"));

    expect(await screen.findByRole("tab", { name: "Workers" })).toBeOnTheScreen();
    expect(requests[0]?.body).toMatchObject({
      name: "행복카페",
      timeZone: "Asia/Seoul",
      currency: "KRW",
    });
  });

  it("finds a time zone by its common name", async () => {
    const user = await fillForm();
    await user.press(getButton("Time zone, Seoul"));

    await enterText("Search", "newfoundland");
    await user.press(screen.getByRole("radio"));

    expect(getButton("Time zone, St Johns")).toBeOnTheScreen();
    expect(screen.getByText("America · Newfoundland Time · UTC−3:30")).toBeOnTheScreen();
  });

  it("retries with the same idempotency key", async () => {
    const failedRequests = mockApi("POST /workplaces", createNetworkError());
    const user = await fillForm();
    await user.press(getButton("Create workplace"));
    await screen.findByText(/Can’t reach Daymark/);
    const requests = mockApi("POST /workplaces", createAdminMe().memberships[0]);

    await user.press(getButton("Create workplace"));

    await screen.findByRole("tab", { name: "Workers" });
    expect(requests[0]?.body).toEqual(failedRequests[0]?.body);
    expect(requests[0]?.body).toHaveProperty("idempotencyKey", expect.any(String));
  });

  it("asks before discarding a typed name", async () => {
    const user = await fillForm();

    await user.press(getButton("Back"));

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

it("opens the workplace chosen in the picker", async () => {
  const { user } = await renderApp({ me: twoWorkplaces, workplaceId: null });

  await user.press(getButton(/Harbor Books/));

  expect(await screen.findByRole("tab", { name: "Payroll" })).toBeOnTheScreen();
});

it("selects the workplace chosen in the switcher", async () => {
  const { user } = await renderScreen(<WorkplaceSwitcher />, { me: twoWorkplaces });
  await user.press(getButton("Juniper Café, switch workplace"));

  await user.press(screen.getByRole("radio", { name: /Harbor Books/, checked: false }));

  expect(getButton("Harbor Books, switch workplace")).toBeOnTheScreen();
});

it("opens Join from the switcher", async () => {
  const { user, navigationActions } = await renderScreen(<WorkplaceSwitcher />);
  await user.press(getButton("Juniper Café, switch workplace"));

  await user.press(getButton(/Join a workplace/));

  expect(navigationActions).toMatchObject([{ payload: { name: "JoinWorkplace" } }]);
});
