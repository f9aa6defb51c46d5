export function addDiscoverRoutes() {}
