export function sendReminders() {}
