export const foodScreens = {};
