export const team = {
  errors: {},
  fieldErrors: {},
} as const;
