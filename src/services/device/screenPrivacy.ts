import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacyService } from '@/services/security';

import { createSerialQueue } from '../serialQueue';

const MAX_BLUR_INTENSITY = 1;

export function createScreenPrivacyService(): ScreenPrivacyService {
  const enqueueTask = createSerialQueue();

  // On Android, FLAG_SECURE also covers the app switcher, and the app-switcher calls throw.
  return {
    enableProtection: () =>
      enqueueTask(async () => {
        if (Platform.OS === 'ios') {
          await ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
        }
        await ScreenCapture.preventScreenCaptureAsync();
      }),
    disableProtection: () =>
      enqueueTask(async () => {
        await ScreenCapture.allowScreenCaptureAsync();
        if (Platform.OS === 'ios') await ScreenCapture.disableAppSwitcherProtectionAsync();
      }),
  };
}
