export const contracts = {
  errors: {},
  fieldErrors: {},
} as const;
