export function addStatsRoutes() {}
