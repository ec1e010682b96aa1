import { screen, waitFor } from "@testing-library/react-native";

import { createFakeAdapters } from "../../../../dev/jest";
import { Button } from "../../../components";
import { useSessionState } from "../../../services/session/SessionProvider";
import { createUserStore } from "../../../services/storage/userStore";
import { createNetworkError, getButton, mockApi, renderScreen, setOnline } from "../../../testing";
import {
  createStatus,
  createTime,
  createWorkingStatus,
  mockAttendance,
} from "../../../testing/attendanceFactories";
import { OwnClockCard } from "../../home/clock/OwnClockCard";
import { ReminderScreen } from "./ReminderScreen";
import { REMINDER_STORE } from "./reminderStore";

const SECONDS_PER_HOUR = 3600;
const WORKING_FOR_3_HOURS = createWorkingStatus(createTime("09:37"));

function SignOutButton() {
  return <Button label="Sign out" onPress={useSessionState().signOut} />;
}

async function renderWithReminder(element, status, hours = 8) {
  await createUserStore(REMINDER_STORE, "user-1").update(() => ({ hours }));
  const adapters = createFakeAdapters();
  adapters.notifications.permission = "granted";
  mockAttendance(status);
  mockApi("POST /attendance/tap", createNetworkError());
  return renderScreen(element, { adapters });
}

/** Waits until the scheduled notifications are due in `expectedHours`. */
function expectScheduledHours({ notifications }, expectedHours) {
  return waitFor(() => {
    const scheduled = [...notifications.scheduledNotifications.values()];
    const hours = scheduled.map(({ delaySeconds }) => Math.round(delaySeconds / SECONDS_PER_HOUR));
    expect(hours).toEqual(expectedHours);
  });
}

it("asks for permission and counts from the start of the open shift", async () => {
  mockAttendance(WORKING_FOR_3_HOURS);
  const { user, adapters } = await renderScreen(<ReminderScreen />);

  await user.press(screen.getByRole("radio", { name: "After 9 hours" }));

  await expectScheduledHours(adapters, [6]);
});

it("is cancelled when it is turned off", async () => {
  const { user, adapters } = await renderWithReminder(<ReminderScreen />, WORKING_FOR_3_HOURS);
  await expectScheduledHours(adapters, [5]);

  await user.press(screen.getByRole("radio", { name: "Off" }));

  await expectScheduledHours(adapters, []);
});

it("is scheduled by a start that is tapped offline", async () => {
  const { user, adapters } = await renderWithReminder(<OwnClockCard />, createStatus());
  await screen.findByRole("button", { name: "Start work" });
  await setOnline(false);

  await user.press(getButton("Start work"));

  await expectScheduledHours(adapters, [8]);
});

it("is cancelled by an end that is tapped offline", async () => {
  const { user, adapters } = await renderWithReminder(<OwnClockCard />, WORKING_FOR_3_HOURS);
  await expectScheduledHours(adapters, [5]);
  await setOnline(false);

  await user.press(getButton("End work"));

  await expectScheduledHours(adapters, []);
});

it("is cancelled at sign-out", async () => {
  const { user, adapters } = await renderWithReminder(<SignOutButton />, WORKING_FOR_3_HOURS);
  await expectScheduledHours(adapters, [5]);

  await user.press(getButton("Sign out"));

  await expectScheduledHours(adapters, []);
});

it("stays scheduled when the app is closed", async () => {
  const { adapters } = await renderWithReminder(<ReminderScreen />, WORKING_FOR_3_HOURS);
  await expectScheduledHours(adapters, [5]);

  screen.unmount();

  await expectScheduledHours(adapters, [5]);
});

it("links to the system settings when notifications are denied", async () => {
  const adapters = createFakeAdapters();
  adapters.notifications.permission = "denied";

  await renderScreen(<ReminderScreen />, { adapters });

  expect(await screen.findByText("Open settings")).toBeOnTheScreen();
});
