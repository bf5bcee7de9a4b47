import { useCallback, useEffect, useState } from 'react';

import { requestNotificationPermission } from '@/redux/thunks/reminderThunks';
import type { NotificationPermission } from '@/services/messaging';
import { showErrorToast } from '@/services/toasts';

import { useAppStatusListener } from './useAppStatusListener';
import { useServices } from './useServices';
import { useStoreDispatch } from './useStore';

const REQUEST_FAILED_MESSAGE = 'Notifications could not be turned on. Please try again.';

interface NotificationPermissionState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  /** Shows a failure as a toast, and then resolves to null. */
  requestPermission: () => Promise<NotificationPermission | null>;
}

/** The permission is read again on resume, because the system settings can change it. */
export function useNotificationPermission(): NotificationPermissionState {
  const dispatch = useStoreDispatch();
  const { notifications } = useServices();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  const readPermission = useCallback(() => {
    notifications.getPermission().then(setPermission, () => setPermission('undetermined'));
  }, [notifications]);

  useEffect(readPermission, [readPermission]);
  useAppStatusListener((status) => {
    if (status === 'active') readPermission();
  });

  async function requestPermission(): Promise<NotificationPermission | null> {
    try {
      const answer = await dispatch(requestNotificationPermission());
      setPermission(answer);
      return answer;
    } catch (error) {
      showErrorToast(error, REQUEST_FAILED_MESSAGE);
      return null;
    }
  }

  return { permission, requestPermission };
}
