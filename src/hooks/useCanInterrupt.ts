import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import { selectOpenOutage } from '@/redux/selectors/outageSelectors';

import { useServices } from './useServices';
import { useStoreSelector } from './useStore';

/** `useNavigationState` works only inside a navigator, and the coordinators are beside it. */
function useIsScreenLightOpen(): boolean {
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (onChange: () => void) => container?.addListener('state', onChange) ?? (() => undefined),
    [container],
  );

  return useSyncExternalStore(
    subscribe,
    () => container?.isReady() === true && container.getCurrentRoute()?.name === 'ScreenLight',
  );
}

/** False during an outage, while the screen light is on, and while the app is in the background. */
export function useCanInterrupt(): boolean {
  const { appState } = useServices();
  const appStatus = useSyncExternalStore(appState.subscribe, appState.getStatus);
  const isOutageOpen = useStoreSelector((state) => selectOpenOutage(state) !== undefined);
  const isScreenLightOpen = useIsScreenLightOpen();

  return appStatus !== 'background' && !isOutageOpen && !isScreenLightOpen;
}
