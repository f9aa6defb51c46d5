export function addConversationRoutes() {}
