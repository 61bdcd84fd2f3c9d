export const workoutScreens = {};
