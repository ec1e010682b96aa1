export const workplaces = {
  errors: {},
  fieldErrors: {},
} as const;
