export const contractsScreens = {};
