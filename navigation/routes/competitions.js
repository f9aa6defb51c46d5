export const COMPETITION_ROUTES = {};
