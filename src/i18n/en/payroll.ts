export const payroll = {
  errors: {},
  fieldErrors: {},
} as const;
