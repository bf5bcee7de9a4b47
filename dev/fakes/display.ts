import type {
  BrightnessService,
  HapticsService,
  KeepAwakeService,
  SystemUiService,
} from '@/services/display';

export interface FakeBrightness extends BrightnessService {
  /** Null while the brightness is not overridden. */
  level: number | null;
}

export function createFakeBrightness(): FakeBrightness {
  const brightness: FakeBrightness = {
    level: null,
    async setBrightness(level) {
      brightness.level = level;
    },
    async restoreBrightness() {
      brightness.level = null;
    },
  };
  return brightness;
}

export interface FakeKeepAwake extends KeepAwakeService {
  isActive: boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const keepAwake: FakeKeepAwake = {
    isActive: false,
    async activateKeepAwake() {
      keepAwake.isActive = true;
    },
    async deactivateKeepAwake() {
      keepAwake.isActive = false;
    },
  };
  return keepAwake;
}

export interface FakeSystemUi extends SystemUiService {
  rootBackground: string | null;
  isSplashScreenHidden: boolean;
}

export function createFakeSystemUi(): FakeSystemUi {
  const systemUi: FakeSystemUi = {
    rootBackground: null,
    isSplashScreenHidden: false,
    async setRootBackground(color) {
      systemUi.rootBackground = color;
    },
    hideSplashScreen() {
      systemUi.isSplashScreenHidden = true;
    },
  };
  return systemUi;
}

export interface FakeHaptics extends HapticsService {
  played: 'selection'[];
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    played: [],
    playSelection() {
      haptics.played.push('selection');
    },
  };
  return haptics;
}
