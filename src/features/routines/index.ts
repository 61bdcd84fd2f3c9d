export const routinesScreens = {};
