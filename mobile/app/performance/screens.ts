export const performanceScreens = {};
