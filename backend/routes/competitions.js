export function addCompetitionRoutes() {}
