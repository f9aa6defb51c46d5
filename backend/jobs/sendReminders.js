import { subDays } from 'date-fns';
import { claimDueReminders, deleteSentRemindersBefore } from '../models/reminders.js';
import { createNotification } from '../services/notifications/createNotification.js';
import { LEAD_HOURS } from '../services/notifications/reminders.js';
import { processInBatches } from './processInBatches.js';

export async function sendReminders(context) {
  const now = context.clock.getNow();
  await processInBatches(context.database, {
    claimRows: (transaction, limit) => claimDueReminders(transaction, { leadHours: LEAD_HOURS, now, limit }),
    processRow: (transaction, reminder) => createNotification(context, transaction, { ...reminder, kind: 'reminder' }),
  });
  // The margin keeps a process whose clock is behind from sending a reminder again.
  await deleteSentRemindersBefore(context.database, subDays(now, 1));
}
