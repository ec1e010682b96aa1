export const home = {
  errors: {},
  fieldErrors: {},
} as const;
