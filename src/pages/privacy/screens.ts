export const privacyScreens = {};
