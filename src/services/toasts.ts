import Toast from 'react-native-toast-message';

import { describeError } from '@/domain/errors';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showToast(message: string, action?: ToastAction): void {
  const visibilityTime = action || message.length > 40 ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'success', text1: message, visibilityTime, props: { action } });
}

/** Without `fallbackMessage`, an unrecognized error is described as a failed save. */
export function showErrorToast(error: unknown, fallbackMessage?: string): void {
  const text1 = describeError(error, fallbackMessage);
  Toast.show({ type: 'error', text1, visibilityTime: LONG_DURATION_MS, props: {} });
}

export function hideToast(): void {
  Toast.hide();
}
