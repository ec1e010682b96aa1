export const picker = {
  errors: {},
  fieldErrors: {},
} as const;
