export const correctionsScreens = {};
