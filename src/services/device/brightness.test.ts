import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

import { createBrightnessService } from './brightness';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

let systemLevel: number;
/** Android overrides the app's window; iOS changes the system level itself. */
let windowLevel: number | null;

function getScreenLevel(): number {
  return windowLevel ?? systemLevel;
}

beforeEach(() => {
  jest.resetAllMocks();
  systemLevel = 0.3;
  windowLevel = null;
  jest.mocked(Brightness.getBrightnessAsync).mockImplementation(async () => getScreenLevel());
  jest.mocked(Brightness.setBrightnessAsync).mockImplementation(async (level) => {
    if (Platform.OS === 'ios') systemLevel = level;
    else windowLevel = level;
  });
  jest.mocked(Brightness.restoreSystemBrightnessAsync).mockImplementation(async () => {
    windowLevel = null;
  });
});

it('overrides the screen level', async () => {
  await createBrightnessService().setBrightness(1);

  expect(getScreenLevel()).toBe(1);
});

it('restores the system level and leaves no window override', async () => {
  const brightness = createBrightnessService();
  await brightness.setBrightness(1);

  await brightness.restoreBrightness();

  expect({ systemLevel, windowLevel }).toEqual({ systemLevel: 0.3, windowLevel: null });
});

it('restores the original level after overlapping calls', async () => {
  const brightness = createBrightnessService();

  await Promise.all([
    brightness.setBrightness(1),
    brightness.setBrightness(1),
    brightness.restoreBrightness(),
  ]);

  expect(getScreenLevel()).toBe(0.3);
});

it('restores a level that the user chose between two overrides', async () => {
  const brightness = createBrightnessService();
  await brightness.setBrightness(1);
  await brightness.restoreBrightness();
  systemLevel = 0.6;
  await brightness.setBrightness(1);

  await brightness.restoreBrightness();

  expect(getScreenLevel()).toBe(0.6);
});

it('makes no native call to restore without an override', async () => {
  await createBrightnessService().restoreBrightness();

  expect(Brightness.setBrightnessAsync).not.toHaveBeenCalled();
  expect(Brightness.restoreSystemBrightnessAsync).not.toHaveBeenCalled();
});

it('retries a restore that failed', async () => {
  const brightness = createBrightnessService();
  await brightness.setBrightness(1);
  const nativeRestore = Platform.select({
    ios: Brightness.setBrightnessAsync,
    default: Brightness.restoreSystemBrightnessAsync,
  });
  jest.mocked(nativeRestore).mockRejectedValueOnce(new Error('Restore failed'));
  await expect(brightness.restoreBrightness()).rejects.toThrow('Restore failed');

  await brightness.restoreBrightness();

  expect(getScreenLevel()).toBe(0.3);
});
