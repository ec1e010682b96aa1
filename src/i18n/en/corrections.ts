export const corrections = {
  errors: {},
  fieldErrors: {},
} as const;
