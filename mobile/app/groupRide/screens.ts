export const groupRideScreens = {};
