import cron from 'node-cron';
import { runScheduledJobs } from './runScheduledJobs.js';

/** Runs the jobs at `start` and then every minute, one run at a time. `stop` waits for the run in progress. */
export function createJobScheduler(context) {
  let currentRun = null;

  function startRun() {
    currentRun ??= runScheduledJobs(context).finally(() => {
      currentRun = null;
    });
  }

  const task = cron.createTask('* * * * *', startRun);

  return {
    start() {
      task.start();
      startRun();
    },
    async stop() {
      await task.destroy();
      await currentRun;
    },
  };
}
