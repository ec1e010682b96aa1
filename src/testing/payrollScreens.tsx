import { screen } from "@testing-library/react-native";

import type { PayrollResponse } from "../api/generated/types.gen";
import { PayrollScreen } from "../pages/payroll/PayrollScreen";
import { createAdminMe } from "./factories";
import { mockApi } from "./mockServer";
import { createPayroll } from "./payrollFactories";
import { renderScreen } from "./render";

/** Serves `overrides` for every month until the test mocks the route again. */
export function mockPayroll(overrides: Partial<PayrollResponse> = {}): void {
  mockApi("GET /payroll", ({ query }) => createPayroll({ ...overrides, month: query.month }));
}

/** Shows December 2026, once it has loaded. */
export async function renderPayroll(
  overrides: Partial<PayrollResponse> = {},
): ReturnType<typeof renderScreen> {
  mockPayroll(overrides);
  const result = await renderScreen(<PayrollScreen route={{ params: { month: "2026-12" } }} />, {
    me: createAdminMe(),
  });
  await screen.findByText(/^December 2026 · /);
  return result;
}
