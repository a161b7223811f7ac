export const stravaScreens = {};
