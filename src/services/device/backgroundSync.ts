import { BackgroundTaskResult, BackgroundTaskStatus, getStatusAsync, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'send-outbox';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Call at module scope: the system starts the task without drawing any screen. */
export function defineBackgroundSync(run: () => Promise<void>): void {
  defineTask(TASK, () =>
    run().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

/** Best effort: the system decides when, and whether, the task runs. */
export async function scheduleBackgroundSync(): Promise<void> {
  if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  await registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
}
