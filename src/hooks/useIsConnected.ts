import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** False only while the phone is known to be offline. */
export function useIsConnected(): boolean {
  const { network } = useServices();
  const [isConnected, setIsConnected] = useState(true);

  useEffect(() => {
    network.isConnected().then(setIsConnected, () => undefined);
    return network.subscribe(setIsConnected);
  }, [network]);

  return isConnected;
}
