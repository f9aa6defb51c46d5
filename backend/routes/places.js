export function addPlaceRoutes() {}
