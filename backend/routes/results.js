export function addResultRoutes() {}
