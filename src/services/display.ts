import type { ComponentType } from 'react';

export interface BrightnessService {
  /** Overrides the screen brightness with `level`, from 0 to 1. Repeated calls are safe. */
  setBrightness(level: number): Promise<void>;
  /** Returns to the brightness before the first override. Does nothing without an override. */
  restoreBrightness(): Promise<void>;
}

export interface KeepAwakeService {
  activateKeepAwake(): Promise<void>;
  deactivateKeepAwake(): Promise<void>;
}

export interface SystemUiService {
  setRootBackground(color: string): Promise<void>;
  hideSplashScreen(): void;
}

/** Feedback is optional, so this call never throws. */
export interface HapticsService {
  playSelection(): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  colorScheme: 'light' | 'dark';
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Shows the platform's picker while mounted, then calls exactly one of the two callbacks. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
