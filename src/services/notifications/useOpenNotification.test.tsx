import { act, screen, waitFor } from "@testing-library/react-native";

import { navigationRef } from "../../routes/navigation";
import {
  createFakeAdapters,
  createMe,
  createMembership,
  createWorkplace,
  getSocket,
  mockApi,
  setOnline,
} from "../../testing";
import { createInbox, createNotification } from "../../testing/notificationFactories";
import { renderApp } from "../../testing/renderApp";
import { readSession } from "../session/sessionStorage";

const notification = createNotification({
  title: "A tap wasn’t counted",
  target: { type: "tap_conflict", membershipId: "membership-1", shiftDate: "2027-03-09" },
});
const DAY_DETAIL = { name: "DayDetail", params: { date: "2027-03-09" } };

async function expectRoute(expectedRoute: object) {
  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute));
}

beforeEach(() => void mockApi("GET /notifications", createInbox([notification])));

it("opens the screen of an inbox entry and marks it read", async () => {
  const requests = mockApi("POST /notifications/:id/read");
  const { user } = await renderApp({ destination: { name: "Notifications" } });

  await user.press(await screen.findByText(notification.title));

  await expectRoute(DAY_DETAIL);
  await waitFor(() => expect(requests).toMatchObject([{ params: { id: notification.id } }]));
});

it("sends the read mark of an entry opened offline once the phone is back online", async () => {
  const requests = mockApi("POST /notifications/:id/read");
  const { user } = await renderApp({ destination: { name: "Notifications" } });
  const entry = await screen.findByText(notification.title);
  await setOnline(false);
  await user.press(entry);

  await setOnline(true);

  await waitFor(() => expect(requests).toHaveLength(1));
});

it("opens the screen of a banner", async () => {
  const { user } = await renderApp();
  act(() => getSocket().receiveEvent("notification:new", notification));

  await user.press(await screen.findByText(notification.title));

  await expectRoute(DAY_DETAIL);
});

it("opens the screen of a tapped push", async () => {
  const { adapters } = await renderApp();

  act(() => adapters.notifications.emitResponse(notification.target));

  await expectRoute(DAY_DETAIL);
});

it("keeps the open screen of another record under the one that a push opens", async () => {
  const destination = { name: "DayDetail", params: { date: "2027-03-01" } } as const;
  const { adapters } = await renderApp({ destination });
  act(() => adapters.notifications.emitResponse(notification.target));
  await expectRoute(DAY_DETAIL);

  act(() => navigationRef.goBack());

  await expectRoute(destination);
});

it("opens the push that started the app in its own workplace", async () => {
  const workplace = createWorkplace({ id: "workplace-2" });
  const memberships = [createMembership(), createMembership({ id: "membership-2", workplace })];
  const adapters = createFakeAdapters();
  adapters.notifications.initialResponse = {
    ...notification.target,
    workplaceId: "workplace-2",
    membershipId: "membership-2",
  };

  await renderApp({ me: createMe({ memberships }), adapters });

  await expectRoute(DAY_DETAIL);
  expect(await readSession(adapters.secureStorage)).toMatchObject({ workplaceId: "workplace-2" });
});

it.each([
  ["an unknown type", { type: "schedule_published" }],
  ["a missing parameter", { type: "tap_conflict" }],
  ["no data", {}],
])("opens the inbox for a push with %s", async (_description, data) => {
  const { adapters } = await renderApp();

  act(() => adapters.notifications.emitResponse(data));

  await expectRoute({ name: "Notifications" });
});
