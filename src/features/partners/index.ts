export const partnersScreens = {};
