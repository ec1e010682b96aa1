export const homeScreens = {};
