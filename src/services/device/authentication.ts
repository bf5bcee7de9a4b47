import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { AuthenticationResult, AuthenticationService } from '@/services/security';

// isEnrolledAsync is false on a phone that has only a PIN.
async function hasDeviceLock(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

async function classifyError(error: LocalAuthenticationError): Promise<AuthenticationResult> {
  switch (error) {
    case 'user_cancel':
    case 'system_cancel':
    case 'app_cancel':
      return 'cancelled';
    case 'lockout':
      return 'lockedOut';
    case 'passcode_not_set':
    case 'not_enrolled':
    case 'not_available':
      // The last two can refer to biometrics alone, and 'noDeviceLock' deletes the vault key.
      return (await hasDeviceLock()) ? 'failed' : 'noDeviceLock';
    default:
      return 'failed';
  }
}

export const authentication: AuthenticationService = {
  hasDeviceLock,
  async authenticate(promptMessage) {
    // The default options accept a PIN. The security level 'strong' fails on Android 9 and 10.
    const result = await authenticateAsync({ promptMessage });
    return result.success ? 'success' : classifyError(result.error);
  },
};
