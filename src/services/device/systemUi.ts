import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';

import type { SystemUiService } from '@/services/display';

export function createSystemUiService(): SystemUiService {
  // Must run before the first render. On failure the splash screen only hides earlier.
  SplashScreen.preventAutoHideAsync().catch(() => undefined);

  return {
    setRootBackground: setBackgroundColorAsync,
    hideSplashScreen: SplashScreen.hide,
  };
}
