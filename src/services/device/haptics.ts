import * as Haptics from 'expo-haptics';

import type { HapticsService } from '@/services/display';

export const haptics: HapticsService = {
  playSelection() {
    Haptics.selectionAsync().catch(() => undefined);
  },
};
