import { selectOpenOutage } from '@/redux/selectors/outageSelectors';

import { useAppStatus } from './useAppStatus';
import { useStoreSelector } from './useStore';

/** False in the background and during an outage, which is the only time the flashlight can be on. */
export function useCanInterrupt(): boolean {
  const appStatus = useAppStatus();
  const isOutageOpen = useStoreSelector((state) => selectOpenOutage(state) !== undefined);

  return appStatus !== 'background' && !isOutageOpen;
}
