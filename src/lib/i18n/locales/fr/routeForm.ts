export const routeForm = {};
