export const support = {
  errors: {},
  fieldErrors: {},
} as const;
