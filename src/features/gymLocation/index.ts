export const gymLocationScreens = {};
