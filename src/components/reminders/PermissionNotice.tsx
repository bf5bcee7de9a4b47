import type { ReactElement } from 'react';

import { useServices } from '@/hooks/useServices';
import type { NotificationPermission } from '@/services/messaging';
import { showErrorToast } from '@/services/toasts';

import { Notice } from '../ui/Notice';

const SETTINGS_FAILED_MESSAGE =
  'The settings did not open. Find Tideover in your phone’s Settings app instead.';

interface PermissionNoticeProps {
  permission: NotificationPermission | null;
  /** True while a notification is turned on in the app. */
  isNeeded: boolean;
  onRequest: () => void;
}

export function PermissionNotice({
  permission,
  isNeeded,
  onRequest,
}: PermissionNoticeProps): ReactElement | null {
  const { notifications } = useServices();

  function openSystemSettings(): void {
    notifications
      .openSystemSettings()
      .catch((error) => showErrorToast(error, SETTINGS_FAILED_MESSAGE));
  }

  if (permission === 'denied') {
    return (
      <Notice
        icon="bellOff"
        tint="amber"
        title="Notifications are off for Tideover"
        message="Open your phone’s settings to allow them."
        onPress={openSystemSettings}
      />
    );
  }
  if (permission === 'undetermined' && isNeeded) {
    return (
      <Notice
        icon="bell"
        title="Allow notifications"
        message="Your phone needs your permission before a reminder can appear."
        onPress={onRequest}
      />
    );
  }
  return null;
}
