import { roundExpiredPositions } from './roundExpiredPositions.js';

// Each job is an idempotent function of the clock and may run in several processes at once.
const JOBS = [roundExpiredPositions];

export async function runScheduledJobs(context) {
  for (const runJob of JOBS) {
    try {
      await runJob(context);
    } catch (error) {
      context.logger.error(error, `Job ${runJob.name} failed`);
    }
  }
}
