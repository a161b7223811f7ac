export const sensorScreens = {};
