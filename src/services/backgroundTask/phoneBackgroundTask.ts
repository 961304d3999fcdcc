import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh';
const MINIMUM_INTERVAL_MINUTES = 60;

/** Call at module scope: the system can start the app for the task alone, without mounting it. */
export function registerBackgroundTask(run: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, () =>
    run().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
