import { screen, waitFor } from "@testing-library/react-native";

import { API_URL, createAdminMe, getButton, renderScreen } from "../../testing";
import { createPayroll } from "../../testing/payrollFactories";
import { ExportButton } from "./ExportButton";

function renderButton() {
  return renderScreen(<ExportButton payroll={createPayroll()} />, { me: createAdminMe() });
}

it.each([
  [/Excel workbook/, "xlsx"],
  [/CSV file/, "csv"],
])("shares the %s", async (label, format) => {
  const { user, adapters } = await renderButton();

  await user.press(getButton("Export"));
  await user.press(getButton(label));

  await waitFor(() => expect(adapters.sharing.sharedFiles).toHaveLength(1));
  expect(adapters.sharing.sharedFiles[0]).toEqual({
    url: `${API_URL}/payroll/export?workplaceId=workplace-1&month=2026-12&format=${format}`,
    headers: { Authorization: expect.stringMatching(/^Bearer /) },
    fileName: `Juniper Café payroll 2026-12.${format}`,
  });
});

it("reports a failed download", async () => {
  const { user, adapters } = await renderButton();
  adapters.sharing.error = new Error("download failed");

  await user.press(getButton("Export"));
  await user.press(getButton(/CSV file/));

  expect(await screen.findByText("Couldn’t export")).toBeOnTheScreen();
});
