export const authScreens = {};
