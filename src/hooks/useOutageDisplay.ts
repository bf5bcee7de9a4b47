import { useNavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { showErrorToast } from '@/services/toasts';
import { outageTokens } from '@/theme';
import type { RouteName } from '@/types/navigation';

import { useDesignTokens } from './useDesignTokens';
import { useServices } from './useServices';

const OUTAGE_ROUTE_NAMES: readonly RouteName[] = ['OutageMode', 'FoodTimer', 'ScreenLight'];

function useKeepAwakeWhile(isEnabled: boolean): void {
  const { keepAwake } = useServices();

  useEffect(() => {
    if (!isEnabled) return;
    keepAwake
      .activateKeepAwake()
      .catch((error) => showErrorToast(error, 'The screen may turn off. The timers keep running.'));
    return () => {
      keepAwake
        .deactivateKeepAwake()
        .catch((error) =>
          showErrorToast(error, 'The screen may stay on. Lock it to save battery.'),
        );
    };
  }, [isEnabled, keepAwake]);
}

function useDarkRootBackgroundWhile(isEnabled: boolean): void {
  const { systemUi } = useServices();
  const { colors } = useDesignTokens();

  const applyRootBackground = useEffectEvent((isDark: boolean) => {
    const color = isDark ? outageTokens.colors.background : colors.background;
    // Every screen paints its own background, so a failure needs no message.
    systemUi.setRootBackground(color).catch(() => undefined);
  });

  useEffect(() => {
    if (!isEnabled) return;
    applyRootBackground(true);
    return () => applyRootBackground(false);
    // SystemThemeProvider resets the root background whenever `colors` changes.
  }, [isEnabled, colors]);
}

/**
 * Keeps the screen awake and the root background dark while any outage screen has focus.
 * Only OutageModeScreen calls this: it stays mounted below the other two, so moving between them
 * releases nothing. The caller must be outside `outageTokens`, to see the system theme's colors.
 */
export function useOutageDisplay(isSleepAllowed: boolean): void {
  const focusedRouteName = useNavigationState((state) => state.routes[state.index]?.name);
  const hasFocus = OUTAGE_ROUTE_NAMES.some((name) => name === focusedRouteName);
  const isLightOn = focusedRouteName === 'ScreenLight';

  useKeepAwakeWhile(isLightOn || (hasFocus && !isSleepAllowed));
  useDarkRootBackgroundWhile(hasFocus);
}
