export const outboxFiles = {};
