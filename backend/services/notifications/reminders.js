import { runInTransaction } from '../../adapters/database.js';
import { claimDueReminders, listUpcomingReminderRows } from '../../models/reminders.js';
import { createNotification } from './createNotification.js';
import { renderNotificationText } from './renderNotification.js';

const LEAD_HOURS = [24, 1];
const BATCH_SIZE = 500;

// iOS keeps at most 64 scheduled notifications per app.
const MAX_UPCOMING_REMINDER_COUNT = 60;

/** Resolves to whether it sent any reminder. */
export function sendReminderBatch(context, now) {
  return runInTransaction(context.database, async (transaction) => {
    const reminders = await claimDueReminders(transaction, { leadHours: LEAD_HOURS, now, rowLimit: BATCH_SIZE });
    for (const reminder of reminders) {
      await createNotification(context, transaction, { ...reminder, kind: 'reminder' });
    }
    return reminders.length > 0;
  });
}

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
