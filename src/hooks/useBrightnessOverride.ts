import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { showErrorToast } from '@/services/toasts';

import { useAppStatus } from './useAppStatus';
import { useServices } from './useServices';

const SET_FAILED_MESSAGE = 'The brightness did not change. You can set it on your phone.';
const RESTORE_FAILED_MESSAGE = 'The brightness did not go back. You can set it on your phone.';

/** Holds the screen at `level`, from 0 to 1, while this screen has focus and the app is active. */
export function useBrightnessOverride(level: number): void {
  const { brightness } = useServices();
  const isFocused = useIsFocused();
  const appStatus = useAppStatus();

  // iOS keeps an override after the app has left the foreground, so 'inactive' restores too.
  const shouldOverride = isFocused && appStatus === 'active';

  useEffect(() => {
    if (!shouldOverride) return;
    brightness.setBrightness(level).catch((error) => showErrorToast(error, SET_FAILED_MESSAGE));
    return () => {
      brightness
        .restoreBrightness()
        .catch((error) => showErrorToast(error, RESTORE_FAILED_MESSAGE));
    };
  }, [brightness, level, shouldOverride]);
}
