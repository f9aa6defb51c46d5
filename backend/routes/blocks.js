export function addBlockRoutes() {}
