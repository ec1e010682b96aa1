export const privacy = {
  errors: {},
  fieldErrors: {},
} as const;
