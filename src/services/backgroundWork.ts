import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { DefineBackgroundWork } from './backgroundWork.types';

const SHORTEST_INTERVAL_MINUTES = 15;

export const defineBackgroundWork: DefineBackgroundWork = (name, work) => {
  defineTask(name, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return {
    schedule: () => registerTaskAsync(name, { minimumInterval: SHORTEST_INTERVAL_MINUTES }),
    cancel: () => unregisterTaskAsync(name),
  };
};
