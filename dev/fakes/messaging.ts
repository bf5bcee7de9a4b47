import type {
  NotificationPermission,
  NotificationService,
  PhoneService,
  ScheduledNotification,
} from '@/services/messaging';
import type { ReminderKind } from '@/types/reminders';

import { createEmitter } from './emitter';

export interface FakePhone extends PhoneService {
  /** False makes both calls reject, as on a tablet without a dialer. */
  isAvailable: boolean;
  dialedUrls: string[];
  composedMessages: string[];
}

export function createFakePhone(): FakePhone {
  const phone: FakePhone = {
    isAvailable: true,
    dialedUrls: [],
    composedMessages: [],
    async openDialer(telUrl) {
      if (!phone.isAvailable) throw new Error('No app handles tel: URLs');
      phone.dialedUrls.push(telUrl);
    },
    async composeMessage(body) {
      if (!phone.isAvailable) throw new Error('No app handles sms: URLs');
      phone.composedMessages.push(body);
    },
  };
  return phone;
}

export interface FakeNotifications extends NotificationService {
  permission: NotificationPermission;
  /** The user's answer to a request. Only an `undetermined` permission changes. */
  requestResult: NotificationPermission;
  requestCount: number;
  settingsOpenCount: number;
  scheduled: ScheduledNotification[];
  /** A press with no subscriber goes to the next one, as a press that launches the app does. */
  pressNotification(kind: ReminderKind): void;
}

export function createFakeNotifications(): FakeNotifications {
  const emitter = createEmitter<ReminderKind>();
  const undeliveredPresses: ReminderKind[] = [];

  const notifications: FakeNotifications = {
    permission: 'undetermined',
    requestResult: 'granted',
    requestCount: 0,
    settingsOpenCount: 0,
    scheduled: [],
    getPermission: async () => notifications.permission,
    async requestPermission() {
      notifications.requestCount += 1;
      if (notifications.permission === 'undetermined') {
        notifications.permission = notifications.requestResult;
      }
      return notifications.permission;
    },
    async openSystemSettings() {
      notifications.settingsOpenCount += 1;
    },
    async replaceSchedule(scheduled) {
      notifications.scheduled = [...scheduled];
    },
    async cancelAllNotifications() {
      notifications.scheduled = [];
    },
    subscribeToPresses(listener) {
      const unsubscribe = emitter.subscribe(listener);
      undeliveredPresses.splice(0).forEach(emitter.emit);
      return unsubscribe;
    },
    pressNotification(kind) {
      if (emitter.hasListeners()) emitter.emit(kind);
      else undeliveredPresses.push(kind);
    },
  };
  return notifications;
}
