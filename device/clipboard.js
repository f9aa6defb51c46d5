export const clipboard = {};
