export const workplacesScreens = {};
