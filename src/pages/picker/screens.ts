export const pickerScreens = {};
