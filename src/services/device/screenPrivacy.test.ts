import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createScreenPrivacyService } from './screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('prevents screen capture', async () => {
  await createScreenPrivacyService().enableProtection();

  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
});

it('blurs the app switcher at full intensity on iOS only', async () => {
  await createScreenPrivacyService().enableProtection();

  expect(jest.mocked(ScreenCapture.enableAppSwitcherProtectionAsync).mock.calls).toEqual(
    Platform.select({ ios: [[1]], android: [] }),
  );
});

it('removes the app switcher blur on iOS only', async () => {
  await createScreenPrivacyService().disableProtection();

  expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 1, android: 0 }),
  );
});

it('allows screen capture last when disabling overlaps enabling', async () => {
  const callNames: string[] = [];
  jest.mocked(ScreenCapture.preventScreenCaptureAsync).mockImplementation(async () => {
    callNames.push('prevent');
  });
  jest.mocked(ScreenCapture.allowScreenCaptureAsync).mockImplementation(async () => {
    callNames.push('allow');
  });
  const screenPrivacy = createScreenPrivacyService();

  await Promise.all([screenPrivacy.enableProtection(), screenPrivacy.disableProtection()]);

  expect(callNames).toEqual(['prevent', 'allow']);
});
