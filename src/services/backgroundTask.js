import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'top-up-reminders';
const TWICE_A_DAY_IN_MINUTES = 12 * 60;

/** Call it as the bundle loads: the system may start the app for the task alone. */
export function defineBackgroundTask(work) {
  defineTask(TASK, async () => {
    try {
      await work();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.error(error);
      return BackgroundTaskResult.Failed;
    }
  });
}

/** The system decides when the task runs, and may never run it. */
export async function requestBackgroundRuns() {
  if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  await registerTaskAsync(TASK, { minimumInterval: TWICE_A_DAY_IN_MINUTES });
}
