export function seedCompetitions() {}
