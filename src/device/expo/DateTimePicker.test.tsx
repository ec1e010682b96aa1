import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { AndroidDateTimePicker } from "./AndroidDateTimePicker";
import { IosDateTimePicker } from "./IosDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => {
  const { View } = jest.requireActual("react-native");
  function NativePicker(props) {
    return <View testID="native-picker" {...props} />;
  }
  return {
    __esModule: true,
    default: NativePicker,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const onConfirm = jest.fn();
const onDismiss = jest.fn();
const PICKER = { isVisible: true, title: "Start", onConfirm, onDismiss };
const DATE_PICKER = { ...PICKER, mode: "date", value: "2027-03-14" };
const TIME_PICKER = { ...PICKER, mode: "time", value: "02:30" };

describe("AndroidDateTimePicker", () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

  it("opens no dialog while hidden", () => {
    render(<AndroidDateTimePicker {...DATE_PICKER} isVisible={false} />);

    expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
  });

  it("opens a date and its limit on the phone's own calendar days", () => {
    render(<AndroidDateTimePicker {...DATE_PICKER} maximumDate="2027-03-31" />);

    expect(getDialogOptions()).toMatchObject({
      value: new Date(2027, 2, 14, 12),
      maximumDate: new Date(2027, 2, 31, 12),
    });
  });

  it("opens a time in GMT, which has no daylight-saving gap", () => {
    render(<AndroidDateTimePicker {...TIME_PICKER} />);

    expect(getDialogOptions().timeZoneName).toBe("GMT");
    expect(getDialogOptions().value.toISOString()).toContain("T02:30");
  });

  it("confirms the selected date as YYYY-MM-DD", () => {
    render(<AndroidDateTimePicker {...DATE_PICKER} />);

    getDialogOptions().onValueChange({}, new Date(2027, 3, 1, 12));

    expect(onConfirm).toHaveBeenCalledWith("2027-04-01");
  });

  it("keeps the dialog open across renders, and calls the latest callback", () => {
    const latestOnDismiss = jest.fn();
    render(<AndroidDateTimePicker {...DATE_PICKER} />);
    screen.rerender(<AndroidDateTimePicker {...DATE_PICKER} onDismiss={latestOnDismiss} />);

    getDialogOptions().onDismiss();

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(latestOnDismiss).toHaveBeenCalled();
  });

  it("closes the dialog when unmounted", () => {
    render(<AndroidDateTimePicker {...TIME_PICKER} />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("time");
  });
});

describe("IosDateTimePicker", () => {
  async function selectInstant(instant) {
    fireEvent(await screen.findByTestId("native-picker"), "valueChange", {}, new Date(instant));
  }

  it("confirms the selected time as HH:mm when Done is pressed", async () => {
    render(<IosDateTimePicker {...TIME_PICKER} />);
    await selectInstant("2020-01-01T23:05Z");

    fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(onConfirm.mock.calls).toEqual([["23:05"]]);
  });

  it("discards the selection when the sheet is closed", async () => {
    render(<IosDateTimePicker {...TIME_PICKER} />);
    await selectInstant("2020-01-01T23:05Z");

    screen.rerender(<IosDateTimePicker {...TIME_PICKER} isVisible={false} />);
    screen.rerender(<IosDateTimePicker {...TIME_PICKER} />);
    fireEvent.press(await screen.findByRole("button", { name: "Done" }));

    expect(onConfirm.mock.calls).toEqual([["02:30"]]);
  });
});
