export const rideScreens = {};
