export const bodyScreens = {};
