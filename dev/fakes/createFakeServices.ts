import type { Services } from '@/services';

import { createFakeDigestSender, type FakeDigestSender } from './digestSender';
import {
  createFakeBrightness,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeSystemUi,
  type FakeBrightness,
  type FakeHaptics,
  type FakeKeepAwake,
  type FakeSystemUi,
} from './display';
import {
  createFakeFiles,
  createFakePrinting,
  createFakeSharing,
  type FakeFiles,
  type FakePrinting,
  type FakeSharing,
} from './documents';
import {
  createFakeNotifications,
  createFakePhone,
  type FakeNotifications,
  type FakePhone,
} from './messaging';
import {
  createFakeAuthentication,
  createFakeKeyStorage,
  createFakeScreenPrivacy,
  createWebCrypto,
  type FakeAuthentication,
  type FakeKeyStorage,
  type FakeScreenPrivacy,
} from './security';
import {
  createFakeAppState,
  createFakeClock,
  createFakeLocale,
  createFakeNetwork,
  type FakeAppState,
  type FakeClock,
  type FakeLocale,
  type FakeNetwork,
} from './system';

/** `Services` with each fake's controls and recorded state. */
export interface FakeServices extends Services {
  clock: FakeClock;
  appState: FakeAppState;
  locale: FakeLocale;
  network: FakeNetwork;
  authentication: FakeAuthentication;
  keyStorage: FakeKeyStorage;
  screenPrivacy: FakeScreenPrivacy;
  notifications: FakeNotifications;
  digestSender: FakeDigestSender;
  phone: FakePhone;
  brightness: FakeBrightness;
  keepAwake: FakeKeepAwake;
  systemUi: FakeSystemUi;
  haptics: FakeHaptics;
  files: FakeFiles;
  sharing: FakeSharing;
  printing: FakePrinting;
}

type ServiceOverrides = Pick<Services, 'database'> & Partial<Services>;

/** Each member of `overrides` replaces the default fake and keeps its own type. */
export function createFakeServices<Overrides extends ServiceOverrides>(
  overrides: Overrides,
): Omit<FakeServices, keyof Overrides> & Overrides {
  const defaults: FakeServices = {
    database: overrides.database,
    clock: createFakeClock(),
    appState: createFakeAppState(),
    locale: createFakeLocale(),
    network: createFakeNetwork(),
    authentication: createFakeAuthentication(),
    keyStorage: createFakeKeyStorage(),
    crypto: createWebCrypto(),
    screenPrivacy: createFakeScreenPrivacy(),
    notifications: createFakeNotifications(),
    digestSender: createFakeDigestSender(),
    phone: createFakePhone(),
    brightness: createFakeBrightness(),
    keepAwake: createFakeKeepAwake(),
    systemUi: createFakeSystemUi(),
    haptics: createFakeHaptics(),
    files: createFakeFiles(),
    sharing: createFakeSharing(),
    printing: createFakePrinting(),
    // FakeDateTimePicker imports React Native, which plain Node cannot load.
    DateTimePicker: () => null,
  };
  return { ...defaults, ...overrides };
}
