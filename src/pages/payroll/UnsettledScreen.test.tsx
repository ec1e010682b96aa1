import { screen } from "@testing-library/react-native";

import type { UnsettledType } from "../../api/generated/types.gen";
import { createAdminMe, renderScreen } from "../../testing";
import { createUnsettledItem } from "../../testing/payrollFactories";
import { mockPayroll } from "../../testing/payrollScreens";
import { UnsettledScreen } from "./UnsettledScreen";

function renderItems(types: UnsettledType[]) {
  mockPayroll({ unsettledItems: types.map((type) => createUnsettledItem(type)) });
  return renderScreen(<UnsettledScreen route={{ params: { month: "2026-12" } }} />, {
    me: createAdminMe(),
  });
}

const DAY = { name: "DayDetail", params: { membershipId: "membership-2", date: "2026-12-10" } };

it.each([
  ["pending_correction", DAY],
  ["open_shift", DAY],
  ["offline_shift", DAY],
  ["missing_rate", { name: "RateForm", params: { membershipId: "membership-2" } }],
] as const)("opens the fix of %s", async (type, expectedDestination) => {
  const { user, navigationActions } = await renderItems([type]);

  await user.press(await screen.findByRole("button", { name: /Jun Lee/ }));

  expect(navigationActions.at(-1)?.payload).toMatchObject(expectedDestination);
});

it("titles the blocking and the advisory items once each", async () => {
  await renderItems(["pending_correction", "open_shift", "flagged_shift", "offline_shift"]);

  expect(await screen.findAllByText("Settle before closing")).toHaveLength(1);
  expect(screen.getAllByText("Worth a check")).toHaveLength(1);
});

it("says when everything is settled", async () => {
  await renderItems([]);

  expect(await screen.findByText("All settled")).toBeOnTheScreen();
});
