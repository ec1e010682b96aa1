import { PickerScreen } from "./PickerScreen";

export const pickerScreens = { Picker: PickerScreen };
