import { subDays } from 'date-fns';
import { deleteSentRemindersBefore } from '../models/reminders.js';
import { sendReminderBatch } from '../services/notifications/reminders.js';

export async function sendReminders(context) {
  const now = context.clock.getNow();
  let hasSentReminders = true;
  while (hasSentReminders) {
    hasSentReminders = await sendReminderBatch(context, now);
  }
  // The margin keeps a process whose clock is behind from sending a reminder again.
  await deleteSentRemindersBefore(context.database, subDays(now, 1));
}
