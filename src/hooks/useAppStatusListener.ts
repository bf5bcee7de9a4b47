import { useEffect, useEffectEvent } from 'react';

import type { AppStatus } from '@/services/system';

import { useServices } from './useServices';

export function useAppStatusListener(listener: (status: AppStatus) => void): void {
  const { appState } = useServices();
  const notifyListener = useEffectEvent(listener);

  useEffect(() => appState.subscribe((status) => notifyListener(status)), [appState]);
}
