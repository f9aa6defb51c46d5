export function endEvents() {}
