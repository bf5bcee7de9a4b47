import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeService } from '@/services/display';

const LOCK_TAG = 'outageMode';

export const keepAwake: KeepAwakeService = {
  activateKeepAwake: () => activateKeepAwakeAsync(LOCK_TAG),
  deactivateKeepAwake: () => deactivateKeepAwake(LOCK_TAG),
};
