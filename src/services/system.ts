export type Unsubscribe = () => void;

export interface Clock {
  /** Wall-clock time, which follows changes to the system clock. */
  getNow(): Date;
  /** Milliseconds on a clock that never moves backward but may stop during sleep. */
  getMonotonicMs(): number;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateService {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** BCP 47 tag that determines number and date formats. */
  languageTag: string;
  /** ISO 3166-1 alpha-2 code from the phone's language settings. */
  countryCode: string | null;
}

export interface LocaleService {
  getLocale(): DeviceLocale;
}

export interface NetworkService {
  isConnected(): Promise<boolean>;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
