export function addFriendRoutes() {}
