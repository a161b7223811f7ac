export const routeTasks = {};
