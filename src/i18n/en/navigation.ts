/** Tab labels, by route name. */
export const navigation = {
  Home: "Home",
  Records: "Records",
  Messages: "Messages",
  Files: "Files",
  Workers: "Workers",
  Payroll: "Payroll",
  Settings: "Settings",
} as const;
