export const auth = {
  errors: {},
  fieldErrors: {},
} as const;
