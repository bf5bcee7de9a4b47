import notifee, { AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { ScheduledNotification } from '@/services/messaging';

import { createNotificationService } from './notifications';

let mockHasPromptMarker = false;

jest.mock('@notifee/react-native', () => ({
  AndroidImportance: { DEFAULT: 3 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
  EventType: { PRESS: 1, DELIVERED: 3 },
  TriggerType: { TIMESTAMP: 0 },
  cancelAllNotifications: jest.fn(),
  cancelTriggerNotifications: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  isChannelBlocked: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  openNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: class {
    exists = mockHasPromptMarker;
    create() {
      mockHasPromptMarker = true;
    }
  },
}));

const mockNotifee = jest.mocked(notifee);
const FIRE_AT = new Date('2100-02-28T10:00:00Z');
const PRESSED_NOTIFICATION = { data: { kind: 'expiry', pressKey: 'reminder@1' } };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: PRESSED_NOTIFICATION } };

function buildNotification(overrides: Partial<ScheduledNotification> = {}): ScheduledNotification {
  return {
    id: 'first',
    kind: 'nudge',
    title: 'Title',
    body: 'Body',
    fireAt: FIRE_AT,
    ...overrides,
  };
}

function stubAuthorization(authorizationStatus: AuthorizationStatus): void {
  mockNotifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  mockNotifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

function stubApiLevel(apiLevel: number): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function emitForegroundEvent(event: object): void {
  mockNotifee.onForegroundEvent.mock.lastCall[0](event);
}

function emitBackgroundEvent(event: object): void {
  mockNotifee.onBackgroundEvent.mock.lastCall[0](event);
}

async function subscribeListener(service = createNotificationService()) {
  const listener = jest.fn();
  const unsubscribe = service.subscribeToPresses(listener);
  await mockNotifee.getInitialNotification.mock.results.at(-1).value;
  return { listener, unsubscribe };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockHasPromptMarker = false;
  mockNotifee.getInitialNotification.mockResolvedValue(null);
  mockNotifee.isChannelBlocked.mockResolvedValue(false);
});

describe('permission', () => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ] as const)('maps %s to %s', async (status, expected) => {
    stubAuthorization(AuthorizationStatus[status]);

    await expect(createNotificationService().getPermission()).resolves.toBe(expected);
  });

  it('maps DENIED before the first request to undetermined on Android 13 only', async () => {
    stubApiLevel(33);
    stubAuthorization(AuthorizationStatus.DENIED);

    await expect(createNotificationService().getPermission()).resolves.toBe(
      Platform.select({ ios: 'denied', android: 'undetermined' }),
    );
  });

  it('maps DENIED to denied on Android 12, which has no prompt', async () => {
    stubApiLevel(32);
    stubAuthorization(AuthorizationStatus.DENIED);

    await expect(createNotificationService().getPermission()).resolves.toBe('denied');
  });

  it('stays denied at the next launch after a refused request', async () => {
    stubApiLevel(33);
    stubAuthorization(AuthorizationStatus.DENIED);
    await createNotificationService().requestPermission();

    await expect(createNotificationService().getPermission()).resolves.toBe('denied');
  });

  it('reports denied when the channel is blocked', async () => {
    stubAuthorization(AuthorizationStatus.AUTHORIZED);
    mockNotifee.isChannelBlocked.mockResolvedValue(true);

    await expect(createNotificationService().getPermission()).resolves.toBe('denied');
  });

  it("opens the platform's settings", async () => {
    await createNotificationService().openSystemSettings();

    expect(
      Platform.select({ ios: Linking.openSettings, android: notifee.openNotificationSettings }),
    ).toHaveBeenCalledTimes(1);
  });
});

describe('scheduling', () => {
  it('creates an inexact trigger that opens the app', async () => {
    await createNotificationService().replaceSchedule([buildNotification()]);

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      {
        id: 'first',
        title: 'Title',
        body: 'Body',
        data: { kind: 'nudge', pressKey: `first@${FIRE_AT.getTime()}` },
        android: {
          channelId: 'reminders',
          smallIcon: 'notification_icon',
          color: '#1B4F8A',
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      { type: TriggerType.TIMESTAMP, timestamp: FIRE_AT.getTime() },
    );
  });

  it('creates the channel', async () => {
    await createNotificationService().replaceSchedule([buildNotification()]);

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'reminders' }),
    );
  });

  it('skips a notification whose time has passed', async () => {
    await createNotificationService().replaceSchedule([buildNotification({ fireAt: new Date(0) })]);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  it('keeps only the last of two overlapping schedules', async () => {
    const pendingIds = new Set<string>();
    mockNotifee.cancelTriggerNotifications.mockImplementation(async () => pendingIds.clear());
    mockNotifee.createTriggerNotification.mockImplementation(async ({ id }) => pendingIds.add(id));
    const service = createNotificationService();

    await Promise.all([
      service.replaceSchedule([buildNotification({ id: 'first' })]),
      service.replaceSchedule([buildNotification({ id: 'second' })]),
    ]);

    expect([...pendingIds]).toEqual(['second']);
  });

  it('cancels pending and displayed notifications', async () => {
    await createNotificationService().cancelAllNotifications();

    expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
  });
});

describe('presses', () => {
  it.each([
    ['foreground', emitForegroundEvent],
    ['background', emitBackgroundEvent],
  ])('reports a %s press', async (_name, emitEvent) => {
    const { listener } = await subscribeListener();

    emitEvent(PRESS_EVENT);

    expect(listener.mock.calls).toEqual([['expiry']]);
  });

  it('reports a press that arrived before the subscription', async () => {
    const service = createNotificationService();
    emitBackgroundEvent(PRESS_EVENT);

    const { listener } = await subscribeListener(service);

    expect(listener.mock.calls).toEqual([['expiry']]);
  });

  it('reports the press that launched the app', async () => {
    mockNotifee.getInitialNotification.mockResolvedValue({ notification: PRESSED_NOTIFICATION });

    const { listener } = await subscribeListener();

    expect(listener.mock.calls).toEqual([['expiry']]);
  });

  it('reports a launch press once when it also arrives as an event', async () => {
    mockNotifee.getInitialNotification.mockResolvedValue({ notification: PRESSED_NOTIFICATION });
    const { listener } = await subscribeListener();

    emitForegroundEvent(PRESS_EVENT);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a launch press to a later subscriber', async () => {
    mockNotifee.getInitialNotification.mockResolvedValue({ notification: PRESSED_NOTIFICATION });
    const service = createNotificationService();
    await subscribeListener(service);

    const { listener } = await subscribeListener(service);

    expect(listener).not.toHaveBeenCalled();
  });

  it.each([
    ['a delivery', { ...PRESS_EVENT, type: EventType.DELIVERED }],
    ['an unknown kind', { ...PRESS_EVENT, detail: { notification: { data: { kind: 'other' } } } }],
  ])('ignores %s', async (_name, event) => {
    const { listener } = await subscribeListener();

    emitForegroundEvent(event);

    expect(listener).not.toHaveBeenCalled();
  });

  it('stops reporting after unsubscribe', async () => {
    const { listener, unsubscribe } = await subscribeListener();
    unsubscribe();

    emitForegroundEvent(PRESS_EVENT);

    expect(listener).not.toHaveBeenCalled();
  });
});
