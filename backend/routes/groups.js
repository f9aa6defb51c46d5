export function addGroupRoutes() {}
