export const files = {
  errors: {},
  fieldErrors: {},
} as const;
