import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createUserStore } from "../../services/storage/userStore";
import { TAP_QUEUE_STORE } from "../../services/taps/tapQueue";
import {
  createErrorResponse,
  createMe,
  createMembership,
  createUser,
  createWorkplace,
  getButton,
  mockApi,
  renderScreen,
  setOnline,
} from "../../testing";
import {
  createConflict,
  createShift,
  createStatus,
  createTap,
  createTapResponse,
  createTime,
  createWorkingStatus,
  getTapBodies,
  mockAttendance,
} from "../../testing/attendanceFactories";
import { OwnClockCard } from "./clock/OwnClockCard";
import { HomeScreen } from "./HomeScreen";

function findButton(name) {
  return screen.findByRole("button", { name });
}

async function renderHome(status = createStatus(), options = {}) {
  mockAttendance(status, { totalMinutes: 4558, estimatedPay: 140538 });
  const result = await renderScreen(<HomeScreen />, options);
  await screen.findByText("$1,405.38 so far");
  await findButton(/^(Start|End) work$/);
  return result;
}

function storePendingTap(userId, tap) {
  const store = createUserStore(TAP_QUEUE_STORE, userId);
  return store.update((queue) => ({ ...queue, pending: [tap] }));
}

function mockUnansweredTaps() {
  return mockApi("POST /attendance/tap", () => new Promise(() => {}));
}

describe("the figures", () => {
  it("show the last clock time and the month's estimate while off", async () => {
    const lastEndedAt = createTime("17:04", 19);
    await renderHome(createStatus({ lastEndedAt, completedWeekMinutes: 945 }));

    expect(screen.getByLabelText("Ended Tue, 17:04")).toBeOnTheScreen();
    expect(screen.getByText("15h45m")).toBeOnTheScreen();
    expect(screen.getByText("January estimate · 75h58m")).toBeOnTheScreen();
  });

  it("tick on the server's clock, whatever the phone's says", async () => {
    await renderHome(createWorkingStatus(createTime("09:02")));
    expect(screen.getByLabelText("Today, 3 hours 35 minutes")).toBeOnTheScreen();
    const dateNow = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 60_000);
    const figure = screen.findByLabelText("Today, 3 hours 36 minutes");

    expect(await figure.finally(() => dateNow.mockRestore())).toBeOnTheScreen();
  });
});

describe("a tap", () => {
  it("flips the button before the server answers", async () => {
    const requests = mockUnansweredTaps();
    const { user } = await renderHome();

    await user.press(getButton("Start work"));

    expect(await findButton("End work")).toBeOnTheScreen();
    await waitFor(() => expect(getTapBodies(requests)).toMatchObject([{ expectedType: "in" }]));
  });

  it("stays flipped when a status from before it arrives after its acknowledgement", async () => {
    mockApi("POST /attendance/tap", createTapResponse());
    const { user } = await renderHome();
    mockApi("GET /attendance/status", createStatus({ completedWeekMinutes: 945 }));

    await user.press(getButton("Start work"));

    await screen.findByText("15h45m");
    expect(getButton("End work")).toBeOnTheScreen();
  });

  it("is refused within 60 seconds of the last, with the time left", async () => {
    const requests = mockUnansweredTaps();
    const { user } = await renderHome(createWorkingStatus(createTime("12:36:50")));

    await user.press(getButton("End work"));

    expect(await screen.findByText(/You can end work in \d+ seconds/)).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  it("is queued once when the button is pressed twice before it flips", async () => {
    mockUnansweredTaps();
    await renderHome();
    const button = getButton("Start work");

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText("You’ve just started work");
    expect((await createUserStore(TAP_QUEUE_STORE, "user-1").load()).pending).toHaveLength(1);
  });

  it("leaves the button alone and says so when the phone cannot store it", async () => {
    const { user } = await renderHome();
    const storeItem = AsyncStorage.setItem.getMockImplementation();
    AsyncStorage.setItem.mockRejectedValue(new Error("disk full"));

    await user.press(getButton("Start work"));

    await screen
      .findByText("That tap wasn’t saved")
      .finally(() => AsyncStorage.setItem.mockImplementation(storeItem));
    expect(getButton("Start work")).toBeOnTheScreen();
  });

  it("works from the compact card", async () => {
    mockUnansweredTaps();
    mockAttendance();
    const { user } = await renderScreen(<OwnClockCard />);

    await user.press(await findButton("Start work"));

    expect(await screen.findByText("Since 12:37 · 0m")).toBeOnTheScreen();
  });
});

describe("offline", () => {
  it("shows Pending sync across a cold start, until the tap is stored", async () => {
    const requests = mockApi("POST /attendance/tap", createTapResponse());
    const { user, restart } = await renderHome();
    await setOnline(false);
    await user.press(getButton("Start work"));
    await restart();
    expect(await screen.findByText("Pending sync")).toBeOnTheScreen();
    expect(screen.getByText(/Your 12:37 start is saved on this phone/)).toBeOnTheScreen();

    await setOnline(true);

    await waitFor(() => expect(screen.queryByText("Pending sync")).toBeNull());
    expect(requests).toHaveLength(1);
    expect(getButton("End work")).toBeOnTheScreen();
  });

  it("neither shows nor sends another user's queued tap", async () => {
    const requests = mockUnansweredTaps();
    await storePendingTap("user-1", createTap("in", createTime("09:00")));

    await renderHome(createStatus(), { me: createMe({ user: createUser({ id: "user-2" }) }) });

    expect(getButton("Start work")).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  it("sends another workplace's queued tap without flipping the button", async () => {
    const requests = mockUnansweredTaps();
    const workplace = createWorkplace({ id: "workplace-2" });
    const memberships = [createMembership({ id: "membership-2", workplace }), createMembership()];
    await storePendingTap("user-1", createTap("in", createTime("09:00")));

    await renderHome(createStatus(), { me: createMe({ memberships }) });

    expect(getButton("Start work")).toBeOnTheScreen();
    await waitFor(() =>
      expect(requests).toMatchObject([{ query: { workplaceId: "workplace-1" } }]),
    );
  });
});

describe("notices", () => {
  it("name a shift that is open at another workplace", async () => {
    mockUnansweredTaps();
    const workplace = createWorkplace({ id: "workplace-2" });
    const memberships = [createMembership({ id: "membership-2", workplace }), createMembership()];
    await storePendingTap("user-1", createTap("in", createTime("09:00")));

    await renderHome(createStatus(), { me: createMe({ memberships }) });

    expect(await screen.findByText("You’re still working at Juniper Café")).toBeOnTheScreen();
  });

  it("show the server's state and the reason after a conflict", async () => {
    mockApi("POST /attendance/tap", createTapResponse({ outcome: "conflict" }));
    const { user } = await renderHome();
    const conflicts = [createConflict({ type: "in" })];
    mockApi("GET /attendance/status", createWorkingStatus(createTime("09:02"), { conflicts }));

    await user.press(getButton("Start work"));

    expect(await screen.findByText("A shift was already open.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Started, 09:02")).toBeOnTheScreen();
  });

  it("keep a refused tap until it is dismissed", async () => {
    mockApi("POST /attendance/tap", createErrorResponse(403, "account_locked"));
    const { user, restart } = await renderHome();
    await user.press(getButton("Start work"));
    await screen.findByText(/Your account is locked/);
    await restart();

    await user.press(await findButton("Dismiss"));

    await waitFor(() => expect(screen.queryByText(/Your account is locked/)).toBeNull());
    expect(getButton("Start work")).toBeOnTheScreen();
  });

  it("prompt about a shift that has been open for over 16 hours", async () => {
    await renderHome(createWorkingStatus(createTime("16:00", 19)));

    expect(screen.getByText("Needs correction")).toBeOnTheScreen();
    expect(screen.getByText("Did you forget to end work?")).toBeOnTheScreen();
  });

  it("prompt about an ended shift that still needs correction", async () => {
    const flaggedShifts = [createShift({ minutes: 1440, needsCorrection: true })];

    await renderHome(createStatus({ flaggedShifts }));

    expect(screen.getByText(/was recorded as 24h00m/)).toBeOnTheScreen();
  });
});

it("offers Retry instead of a guessed button when the first load fails", async () => {
  mockApi("GET /attendance/status", createErrorResponse(503, "service_unavailable"));
  const { user } = await renderScreen(<HomeScreen />);
  const retryButton = await findButton("Retry");
  expect(screen.queryByText("Start work")).toBeNull();
  mockAttendance();

  await user.press(retryButton);

  expect(await findButton("Start work")).toBeOnTheScreen();
});
