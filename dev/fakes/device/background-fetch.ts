import type { BackgroundFetch } from '@frostcall/mobile/src/device/background-fetch';

export interface FakeBackgroundFetch extends BackgroundFetch {
  /** Runs the task, as the system does when it wakes the app. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundFetch(): FakeBackgroundFetch {
  let currentTask = (): Promise<void> => Promise.reject(new Error('No background task is set'));
  return {
    setTask: task => void (currentTask = task),
    runTask: () => currentTask(),
  };
}
