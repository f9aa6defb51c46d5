export function finaliseResults() {}
