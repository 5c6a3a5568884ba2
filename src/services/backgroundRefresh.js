import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-prices';
const MINIMUM_INTERVAL_MIN = 60;

/** Must be called at module scope: the system starts the task without mounting any view. */
export function registerBackgroundRefresh(runRefresh) {
  defineTask(TASK_NAME, async () => {
    const hasSucceeded = await runRefresh();
    return hasSucceeded ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN });
}
