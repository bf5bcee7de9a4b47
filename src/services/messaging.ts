import type { ReminderKind } from '@/types/reminders';

import type { Unsubscribe } from './system';

/** Both calls reject when no app can handle the request. */
export interface PhoneService {
  openDialer(telUrl: string): Promise<void>;
  /** Opens the message composer with `body` and no recipient. */
  composeMessage(body: string): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  id: string;
  kind: ReminderKind;
  title: string;
  body: string;
  fireAt: Date;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Replaces all pending notifications with `notifications`, of which there are at most 40. */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  /** Cancels pending notifications and removes displayed ones. */
  cancelAllNotifications(): Promise<void>;
  /** Reports each tap once, including a tap that launched the app before this call. */
  subscribeToPresses(listener: (kind: ReminderKind) => void): Unsubscribe;
}
