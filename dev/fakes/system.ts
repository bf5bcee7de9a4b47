import type {
  AppStateService,
  AppStatus,
  Clock,
  DeviceLocale,
  LocaleService,
  NetworkService,
} from '@/services/system';

import { createEmitter } from './emitter';

export interface FakeClock extends Clock {
  /** Moves only the wall clock, as a change in the phone's settings does. */
  setNow(now: Date): void;
  /** Moves the wall clock and the monotonic clock. */
  advanceBy(durationMs: number): void;
}

/** Frozen at `initialNow`, by default 10:00 local time on Monday 2027-01-11. */
export function createFakeClock(initialNow = new Date(2027, 0, 11, 10)): FakeClock {
  let wallMs = initialNow.getTime();
  let monotonicMs = 0;
  return {
    getNow: () => new Date(wallMs),
    getMonotonicMs: () => monotonicMs,
    setNow(now) {
      wallMs = now.getTime();
    },
    advanceBy(durationMs) {
      wallMs += durationMs;
      monotonicMs += durationMs;
    },
  };
}

export interface FakeAppState extends AppStateService {
  setStatus(status: AppStatus): void;
}

export function createFakeAppState(): FakeAppState {
  const emitter = createEmitter<AppStatus>();
  let currentStatus: AppStatus = 'active';
  return {
    getStatus: () => currentStatus,
    subscribe: emitter.subscribe,
    setStatus(status) {
      currentStatus = status;
      emitter.emit(status);
    },
  };
}

export interface FakeLocale extends LocaleService {
  setLocale(locale: DeviceLocale): void;
}

export function createFakeLocale(): FakeLocale {
  let currentLocale: DeviceLocale = { languageTag: 'en-US', countryCode: null };
  return {
    getLocale: () => currentLocale,
    setLocale(locale) {
      currentLocale = locale;
    },
  };
}

export interface FakeNetwork extends NetworkService {
  /** Notifies subscribers even when the value is unchanged, as netinfo can. */
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const emitter = createEmitter<boolean>();
  let isCurrentlyConnected = true;
  return {
    isConnected: async () => isCurrentlyConnected,
    subscribe: emitter.subscribe,
    setConnected(isConnected) {
      isCurrentlyConnected = isConnected;
      emitter.emit(isConnected);
    },
  };
}
