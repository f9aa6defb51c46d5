export function endSessions() {}
