export const formCheckScreens = {};
