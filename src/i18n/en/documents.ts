export const documents = {
  errors: {},
  fieldErrors: {},
} as const;
