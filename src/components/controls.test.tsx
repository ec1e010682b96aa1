import { render, screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { Banner, Checkbox, Chip, MonthSelector, SegmentedControl, SwitchRow, TextField } from ".";

const onChange = jest.fn();

it("toggles a switch from anywhere on its row", async () => {
  render(<SwitchRow label="Messages" value onChange={onChange} />);

  await userEvent.press(screen.getByRole("switch", { name: "Messages", checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

it("checks a checkbox", async () => {
  render(<Checkbox label="I agree" checked={false} onChange={onChange} />);

  await userEvent.press(screen.getByRole("checkbox", { name: "I agree", checked: false }));

  expect(onChange).toHaveBeenCalledWith(true);
});

it("selects a segment, whose name includes its badge", async () => {
  const options = [
    { value: "documents", label: "Documents" },
    { value: "contracts", label: "Contracts", badgeCount: 1 },
  ];
  render(<SegmentedControl options={options} value="documents" onChange={onChange} />);

  await userEvent.press(screen.getByRole("tab", { name: "Contracts, 1 new" }));

  expect(onChange).toHaveBeenCalledWith("contracts");
});

it("removes a chip by a button that names it", async () => {
  render(<Chip label="Pho" onRemove={onChange} />);

  await userEvent.press(screen.getByRole("button", { name: "Remove Pho" }));

  expect(onChange).toHaveBeenCalledTimes(1);
});

it("steps to the previous month but not past maxMonth", async () => {
  render(<MonthSelector month="2027-01" maxMonth="2027-01" onChange={onChange} />);

  await userEvent.press(screen.getByRole("button", { name: "Next month" }));
  await userEvent.press(screen.getByRole("button", { name: "Previous month" }));

  expect(onChange.mock.calls).toEqual([["2026-12"]]);
});

it("reveals a password on request", async () => {
  render(<TextField label="Password" secureTextEntry />);

  await userEvent.press(screen.getByRole("button", { name: "Show password" }));

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

it.each([
  ["a field's error", <TextField key="field" label="Name" error="Try again" />],
  ["a danger banner", <Banner key="banner" tone="danger" message="Try again" />],
])("announces %s to screen readers", (_description, element) => {
  render(element);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Try again");
});

it("announces the month that a step selects", async () => {
  render(<MonthSelector month="2027-01" onChange={onChange} />);

  await userEvent.press(screen.getByRole("button", { name: "Previous month" }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("December 2026");
});
