export function addCollectionRoutes() {}
