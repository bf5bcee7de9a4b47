import { useEffect } from 'react';

import { refreshEnvironment } from '@/redux/thunks/startupThunks';

import { useAppStatusListener } from './useAppStatusListener';
import { useServices } from './useServices';
import { useStoreDispatch } from './useStore';

const MINUTE_MS = 60_000;

/** Keeps the date and the locale current: on resume, and on each minute, midnight included. */
export function useEnvironmentSync(): void {
  const dispatch = useStoreDispatch();
  const { clock } = useServices();

  useAppStatusListener((status) => {
    if (status === 'active') dispatch(refreshEnvironment());
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRefresh(): void {
      const delayMs = MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS);
      timer = setTimeout(() => {
        dispatch(refreshEnvironment());
        scheduleRefresh();
      }, delayMs);
    }
    scheduleRefresh();
    return () => clearTimeout(timer);
  }, [clock, dispatch]);
}
