import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { calculateRemainingSeconds, calculateTickDelayMs } from '@/domain/outageTimers';
import type { Appliance } from '@/types/content';
import type { Outage } from '@/types/outage';

import { useServices } from './useServices';

/** Re-renders the calling component once a second, and only while its screen has focus. */
export function useRemainingSeconds(outage: Outage, appliance: Appliance): number {
  const { clock, appState } = useServices();
  const isFocused = useIsFocused();

  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      if (!isFocused) return () => undefined;

      let timer: ReturnType<typeof setTimeout>;
      function scheduleTick(): void {
        timer = setTimeout(
          () => {
            scheduleTick();
            onTick();
          },
          calculateTickDelayMs(outage, clock.getNow()),
        );
      }
      scheduleTick();
      // Timers stop in the background, so a resume counts as a tick.
      const unsubscribeFromAppState = appState.subscribe(onTick);

      return () => {
        clearTimeout(timer);
        unsubscribeFromAppState();
      };
    },
    [appState, clock, isFocused, outage],
  );

  return useSyncExternalStore(subscribeToTicks, () =>
    calculateRemainingSeconds(outage, appliance, clock.getNow()),
  );
}
