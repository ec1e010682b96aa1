export const filesScreens = {};
