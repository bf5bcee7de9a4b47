import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeService } from '@/services/display';

import { createSerialQueue } from '../serialQueue';

const LOCK_TAG = 'outageMode';

const enqueueTask = createSerialQueue();

export const keepAwake: KeepAwakeService = {
  activateKeepAwake: () =>
    enqueueTask(async () => {
      // Android keeps LOCK_TAG when the Activity is destroyed, and then skips the window flag.
      await deactivateKeepAwake(LOCK_TAG);
      await activateKeepAwakeAsync(LOCK_TAG);
    }),
  deactivateKeepAwake: () => enqueueTask(() => deactivateKeepAwake(LOCK_TAG)),
};
