import { Platform } from 'react-native';

import type { Services } from '@/services';
import { createRelayDigestSender } from '@/services/relayDigestSender';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { appState } from './appState';
import { authentication } from './authentication';
import { createBrightnessService } from './brightness';
import { clock } from './clock';
import { crypto } from './crypto';
import { createDatabaseConnection } from './database';
import { files } from './files';
import { haptics } from './haptics';
import { IosDateTimePicker } from './IosDateTimePicker';
import { keepAwake } from './keepAwake';
import { keyStorage } from './keyStorage';
import { locale } from './locale';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { phone } from './phone';
import { printing } from './printing';
import { createScreenPrivacyService } from './screenPrivacy';
import { sharing } from './sharing';
import { createSystemUiService } from './systemUi';

/**
 * Call once, before the first render: it also holds the splash screen, configures NetInfo and
 * registers the notification handlers.
 */
export function createDeviceServices(): Services {
  // Expo inlines this value when it builds the bundle.
  const relayUrl = process.env.EXPO_PUBLIC_RELAY_URL;

  return {
    database: createDatabaseConnection(),
    clock,
    appState,
    locale,
    network: createNetworkService(),
    authentication,
    keyStorage,
    crypto,
    screenPrivacy: createScreenPrivacyService(),
    notifications: createNotificationService(),
    digestSender: relayUrl ? createRelayDigestSender(relayUrl) : null,
    phone,
    brightness: createBrightnessService(),
    keepAwake,
    systemUi: createSystemUiService(),
    haptics,
    files,
    sharing,
    printing,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
