export const exercisesScreens = {};
