export const chat = {
  errors: {},
  fieldErrors: {},
} as const;
