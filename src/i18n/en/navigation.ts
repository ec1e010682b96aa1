export const navigation = {
  home: "Home",
  records: "Records",
  messages: "Messages",
  files: "Files",
  workers: "Workers",
  payroll: "Payroll",
  settings: "Settings",
} as const;
