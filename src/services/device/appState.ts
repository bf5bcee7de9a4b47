import { AppState, type AppStateStatus } from 'react-native';

import type { AppStateService, AppStatus } from '@/services/system';

/** iOS reports 'unknown' early in a launch, before the app is active. */
function toAppStatus(state: AppStateStatus): AppStatus {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export const appState: AppStateService = {
  getStatus: () => toAppStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(toAppStatus(state)),
    );
    return () => subscription.remove();
  },
};
