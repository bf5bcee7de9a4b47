import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

const TIMING = { duration: 450, easing: Easing.out(Easing.cubic) };

/** Follows `value` with an animation. Reanimated skips it when reduced motion is on. */
export function useEasedValue(value: number, durationMs = TIMING.duration): SharedValue<number> {
  const easedValue = useSharedValue(value);

  useEffect(() => {
    easedValue.set(withTiming(value, { ...TIMING, duration: durationMs }));
  }, [easedValue, value, durationMs]);

  return easedValue;
}
