export const settings = {
  errors: {},
  fieldErrors: {},
} as const;
