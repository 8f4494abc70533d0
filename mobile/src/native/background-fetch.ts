import NativeBackgroundFetch from 'react-native-background-fetch';
import type { BackgroundFetch } from '../device/background-fetch';

const MIN_FETCH_INTERVAL_MINUTES = 15;

export const backgroundFetch: BackgroundFetch = {
  setTask(task) {
    // The system wakes an app less often when it leaves a task unfinished.
    const finishTask = (taskId: string): void => NativeBackgroundFetch.finish(taskId);
    const runTask = (taskId: string): Promise<void> => task().finally(() => finishTask(taskId));

    // Android runs the headless task after the app has been closed.
    NativeBackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finishTask(taskId) : await runTask(taskId),
    );
    NativeBackgroundFetch.configure(
      {
        minimumFetchInterval: MIN_FETCH_INTERVAL_MINUTES,
        requiredNetworkType: NativeBackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        stopOnTerminate: false,
        startOnBoot: true,
      },
      taskId => void runTask(taskId),
      finishTask,
      // It rejects when the user has turned off Background App Refresh. The email fallback covers that.
    ).catch(() => undefined);
  },
};
