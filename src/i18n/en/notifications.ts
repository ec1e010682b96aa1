export const notifications = {
  errors: {},
  fieldErrors: {},
} as const;
