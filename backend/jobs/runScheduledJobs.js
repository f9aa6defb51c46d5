import { deleteExpiredReports } from './deleteExpiredReports.js';
import { endEvents } from './endEvents.js';
import { endSessions } from './endSessions.js';
import { finaliseResults } from './finaliseResults.js';
import { purgeExpiredRows } from './purgeExpiredRows.js';
import { roundExpiredPositions } from './roundExpiredPositions.js';
import { sendReminders } from './sendReminders.js';

// Each job is an idempotent function of the clock and may run in several processes at once.
const JOBS = [
  endSessions,
  finaliseResults,
  endEvents,
  sendReminders,
  roundExpiredPositions,
  deleteExpiredReports,
  purgeExpiredRows,
];

export async function runScheduledJobs(context) {
  for (const runJob of JOBS) {
    try {
      await runJob(context);
    } catch (error) {
      context.logger.error(error, `Job ${runJob.name} failed`);
    }
  }
}
