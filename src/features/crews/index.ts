export const crewsScreens = {};
