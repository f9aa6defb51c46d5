export const STORE_ROUTES = {};
