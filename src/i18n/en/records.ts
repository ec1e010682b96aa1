export const records = {
  errors: {},
  fieldErrors: {},
} as const;
