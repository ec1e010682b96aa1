// The limits of server/daymark/contracts/schemas.py.
export const MAX_SPECIAL_TERM_COUNT = 20;
export const MAX_SPECIAL_TERM_LENGTH = 500;
export const MAX_DUTIES_LENGTH = 1000;
export const MAX_NAME_LENGTH = 100;
export const MAX_WEEKLY_HOURS = 168;
