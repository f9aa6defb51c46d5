import { listUpcomingReminderRows } from '../../models/reminders.js';
import { renderNotificationText } from './renderNotification.js';

export const LEAD_HOURS = [24, 1];

// iOS keeps at most 64 scheduled notifications per app.
const MAX_UPCOMING_REMINDER_COUNT = 60;

export async function listUpcomingReminders({ database, clock }, userId) {
  const rows = await listUpcomingReminderRows(database, {
    userId,
    leadHours: LEAD_HOURS,
    now: clock.getNow(),
    rowLimit: MAX_UPCOMING_REMINDER_COUNT,
  });
  return rows.map(({ subject, detail, ...reminder }) => ({
    ...reminder,
    ...renderNotificationText({ kind: 'reminder', subject, detail }),
  }));
}
