export function addStoreRoutes() {}
