export const historyScreens = {};
