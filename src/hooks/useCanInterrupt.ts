import { useSyncExternalStore } from 'react';

import { selectOpenOutage } from '@/redux/selectors/outageSelectors';

import { useServices } from './useServices';
import { useStoreSelector } from './useStore';

/** False in the background and during an outage, which is the only time the flashlight can be on. */
export function useCanInterrupt(): boolean {
  const { appState } = useServices();
  const appStatus = useSyncExternalStore(appState.subscribe, appState.getStatus);
  const isOutageOpen = useStoreSelector((state) => selectOpenOutage(state) !== undefined);

  return appStatus !== 'background' && !isOutageOpen;
}
