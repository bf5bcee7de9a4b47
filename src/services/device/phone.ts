import { Linking, Platform } from 'react-native';

import type { PhoneService } from '@/services/messaging';

export const phone: PhoneService = {
  async openDialer(telUrl) {
    try {
      await Linking.openURL(telUrl);
    } catch (error) {
      // iOS asks before it calls, and also rejects when the user declines.
      const isDeclined = Platform.OS === 'ios' && (await Linking.canOpenURL(telUrl));
      if (!isDeclined) throw error;
    }
  },
  async composeMessage(body) {
    const querySeparator = Platform.OS === 'ios' ? '&' : '?';
    await Linking.openURL(`sms:${querySeparator}body=${encodeURIComponent(body)}`);
  },
};
