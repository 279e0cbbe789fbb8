import { nativeCall, phone } from './phone';

// expo-background-task and expo-task-manager.

export const BackgroundTaskResult = { Success: 1, Failed: 2 };
export const BackgroundTaskStatus = { Restricted: 1, Available: 2 };

export const defineTask = (name, run) => void phone.definedTasks.set(name, run);
export const getStatusAsync = nativeCall(() => BackgroundTaskStatus.Available);
export const registerTaskAsync = nativeCall((name, options) => {
  if (!phone.definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
  phone.scheduledTasks.set(name, options);
});
