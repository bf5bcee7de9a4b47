import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

import type { BrightnessService } from '@/services/display';

import { createSerialQueue } from '../serialQueue';

type RestoreBrightness = () => Promise<void>;

async function captureBrightness(): Promise<RestoreBrightness> {
  // Android overrides only this app's window. Setting the old level would keep that override.
  if (Platform.OS === 'android') return Brightness.restoreSystemBrightnessAsync;

  // iOS changes the system brightness, and the change outlives the app.
  const originalLevel = await Brightness.getBrightnessAsync();
  return () => Brightness.setBrightnessAsync(originalLevel);
}

export function createBrightnessService(): BrightnessService {
  // Overlapping calls could capture the overridden level as the original one.
  const enqueueTask = createSerialQueue();
  let restoreOriginal: RestoreBrightness | null = null;

  return {
    setBrightness: (level) =>
      enqueueTask(async () => {
        restoreOriginal ??= await captureBrightness();
        await Brightness.setBrightnessAsync(level);
      }),
    restoreBrightness: () =>
      enqueueTask(async () => {
        await restoreOriginal?.();
        restoreOriginal = null;
      }),
  };
}
