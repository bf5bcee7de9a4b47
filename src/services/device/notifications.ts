import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import type {
  NotificationPermission,
  NotificationService,
  ScheduledNotification,
} from '@/services/messaging';
import { lightColors } from '@/theme/colors';
import { REMINDER_KINDS, type ReminderKind } from '@/types/reminders';

import { createSerialQueue } from '../serialQueue';

const CHANNEL = { id: 'reminders', name: 'Reminders', importance: AndroidImportance.DEFAULT };
/** The drawable resource that app.config.ts adds. */
const SMALL_ICON_NAME = 'notification_icon';
/** Android 13 introduced the notification permission prompt. */
const FIRST_API_LEVEL_WITH_PROMPT = 33;

/** Android reports DENIED before the first prompt too, so a file records that it was shown. */
function getPromptMarker(): File {
  return new File(Paths.document, 'notification-permission-requested');
}

function hasAndroidPrompt(): boolean {
  return Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_PROMPT;
}

async function toPermission(status: AuthorizationStatus): Promise<NotificationPermission> {
  switch (status) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return hasAndroidPrompt() && !getPromptMarker().exists ? 'undetermined' : 'denied';
    default:
      // Android users can turn off the channel while the app stays authorized.
      return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
  }
}

async function requestPermission(): Promise<NotificationPermission> {
  const settings = await notifee.requestPermission({ alert: true, sound: true, badge: false });
  if (hasAndroidPrompt()) getPromptMarker().create({ overwrite: true });
  return toPermission(settings.authorizationStatus);
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  const { id, kind, title, body, fireAt } = notification;
  const timestamp = fireAt.getTime();
  // notifee throws for a timestamp that is not in the future.
  if (timestamp <= Date.now()) return;

  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { kind, pressKey: `${id}@${timestamp}` },
      android: {
        channelId: CHANNEL.id,
        smallIcon: SMALL_ICON_NAME,
        color: lightColors.primary,
        // Without a pressAction, a tap does not open the app.
        pressAction: { id: 'default' },
      },
      // Without a sound, iOS delivers the notification silently.
      ios: { sound: 'default' },
    },
    // Without alarmManager, Android uses WorkManager: inexact, and no exact-alarm permission.
    { type: TriggerType.TIMESTAMP, timestamp },
  );
}

async function replaceSchedule(notifications: ScheduledNotification[]): Promise<void> {
  await notifee.createChannel(CHANNEL);
  await notifee.cancelTriggerNotifications();
  for (const notification of notifications) {
    await scheduleNotification(notification);
  }
}

/** Registers notifee's handlers, and buffers a press until there is a listener. */
function observePresses(): NotificationService['subscribeToPresses'] {
  const listeners = new Set<(kind: ReminderKind) => void>();
  const reportedPressKeys = new Set<unknown>();
  let bufferedKind: ReminderKind | null = null;

  function flushBufferedPress(): void {
    if (bufferedKind === null || listeners.size === 0) return;
    const kind = bufferedKind;
    bufferedKind = null;
    listeners.forEach((listener) => listener(kind));
  }

  function reportPress(notification: Notification | undefined): void {
    const kind = REMINDER_KINDS.find((candidate) => candidate === notification?.data?.kind);
    const pressKey = notification?.data?.pressKey;
    // A tap that launches the app can arrive both as an event and as the initial notification.
    if (kind === undefined || reportedPressKeys.has(pressKey)) return;
    reportedPressKeys.add(pressKey);
    bufferedKind = kind;
    flushBufferedPress();
  }

  async function reportPressEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  // Android can deliver a background event before any component mounts.
  notifee.onBackgroundEvent(reportPressEvent);
  notifee.onForegroundEvent(reportPressEvent);

  return (listener) => {
    listeners.add(listener);
    flushBufferedPress();
    // Read here, not at start: on Android it needs the activity, which a headless start lacks.
    notifee.getInitialNotification().then(
      (initialPress) => reportPress(initialPress?.notification),
      () => undefined,
    );
    return () => listeners.delete(listener);
  };
}

export function createNotificationService(): NotificationService {
  // Interleaved replacements would leave notifications from both schedules.
  const enqueueTask = createSerialQueue();

  return {
    async getPermission() {
      const settings = await notifee.getNotificationSettings();
      return toPermission(settings.authorizationStatus);
    },
    requestPermission,
    // notifee's openNotificationSettings does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
    replaceSchedule: (notifications) => enqueueTask(() => replaceSchedule(notifications)),
    cancelAllNotifications: () => enqueueTask(() => notifee.cancelAllNotifications()),
    subscribeToPresses: observePresses(),
  };
}
