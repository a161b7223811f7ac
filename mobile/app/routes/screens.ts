export const routeScreens = {};
