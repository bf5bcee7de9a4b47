import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { authentication } from './authentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
});

it.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_WEAK', true],
  ['BIOMETRIC_STRONG', true],
] as const)('maps security level %s to hasDeviceLock %s', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);

  await expect(authentication.hasDeviceLock()).resolves.toBe(expected);
});

it('prompts with the default security level and the PIN fallback', async () => {
  await authentication.authenticate('Unlock your vault');

  expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Unlock your vault' });
});

it('reports success', async () => {
  await expect(authentication.authenticate('Unlock')).resolves.toBe('success');
});

it.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['lockout', 'lockedOut'],
  ['not_enrolled', 'failed'],
  ['not_available', 'failed'],
  ['authentication_failed', 'failed'],
  ['unknown', 'failed'],
] as const)('maps %s to %s on a phone with a PIN', async (error, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  await expect(authentication.authenticate('Unlock')).resolves.toBe(expected);
});

it.each(['passcode_not_set', 'not_enrolled', 'not_available'] as const)(
  'maps %s to noDeviceLock on a phone without a lock',
  async (error) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

    await expect(authentication.authenticate('Unlock')).resolves.toBe('noDeviceLock');
  },
);
