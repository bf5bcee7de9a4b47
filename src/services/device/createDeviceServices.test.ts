import notifee from '@notifee/react-native';
import { getRandomValues } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppState } from 'react-native';

import { createDeviceServices } from './createDeviceServices';

jest.mock('@notifee/react-native', () => ({
  AndroidImportance: { DEFAULT: 3 },
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-quick-crypto', () => ({ subtle: {} }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn((bytes) => bytes) }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(async () => true) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'de-CH', regionCode: 'CH' },
    { languageTag: 'en-US', regionCode: 'US' },
  ],
}));

beforeEach(() => {
  jest.clearAllMocks();
  delete process.env.EXPO_PUBLIC_RELAY_URL;
});

it('holds the splash screen', () => {
  createDeviceServices();

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

it('registers the background notification handler', () => {
  createDeviceServices();

  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

it('has no digest sender without a relay URL', () => {
  expect(createDeviceServices().digestSender).toBeNull();
});

it('has a digest sender with a relay URL', () => {
  process.env.EXPO_PUBLIC_RELAY_URL = 'http://127.0.0.1:8787';

  expect(createDeviceServices().digestSender).not.toBeNull();
});

it('uses the first preferred locale', () => {
  const { locale } = createDeviceServices();

  expect(locale.getLocale()).toEqual({ languageTag: 'de-CH', countryCode: 'CH' });
});

it('takes random bytes from getRandomValues', () => {
  createDeviceServices().crypto.getRandomBytes(12);

  expect(getRandomValues).toHaveBeenCalledWith(new Uint8Array(12));
});

it('ignores a haptics failure', () => {
  jest.mocked(selectionAsync).mockRejectedValue(new Error('No vibrator'));

  expect(createDeviceServices().haptics.playSelection).not.toThrow();
});

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
] as const)('maps app state %s to %s', (state, expected) => {
  AppState.currentState = state;

  expect(createDeviceServices().appState.getStatus()).toBe(expected);
});
