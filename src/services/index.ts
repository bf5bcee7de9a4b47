import type { DatabaseConnection } from './database';
import type { DigestSender } from './digestSender';
import type {
  BrightnessService,
  DateTimePickerComponent,
  HapticsService,
  KeepAwakeService,
  SystemUiService,
} from './display';
import type { FileService, PrintingService, SharingService } from './documents';
import type { NotificationService, PhoneService } from './messaging';
import type {
  AuthenticationService,
  CryptoService,
  KeyStorage,
  ScreenPrivacyService,
} from './security';
import type { AppStateService, Clock, LocaleService, NetworkService } from './system';

/** Every capability that needs the phone. The entry point builds it and passes it to `App`. */
export interface Services {
  database: DatabaseConnection;
  clock: Clock;
  appState: AppStateService;
  locale: LocaleService;
  network: NetworkService;
  authentication: AuthenticationService;
  keyStorage: KeyStorage;
  crypto: CryptoService;
  screenPrivacy: ScreenPrivacyService;
  notifications: NotificationService;
  /** Null in a build without a relay URL. */
  digestSender: DigestSender | null;
  phone: PhoneService;
  brightness: BrightnessService;
  keepAwake: KeepAwakeService;
  systemUi: SystemUiService;
  haptics: HapticsService;
  files: FileService;
  sharing: SharingService;
  printing: PrintingService;
  DateTimePicker: DateTimePickerComponent;
}
