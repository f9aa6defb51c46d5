import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'tablemoot.syncNotifications';
// Android's lower bound. Both systems treat it as a minimum and choose the actual time.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Asks the system to call `runTask` periodically. Call it at module scope: a background launch mounts no component. */
export function registerBackgroundTask(runTask) {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch {
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
