import { useCallback, useEffect } from 'react';

import { checkDeviceLock } from '@/redux/thunks/vaultThunks';

import { useAppStatusListener } from './useAppStatusListener';
import { useStoreDispatch } from './useStore';

/** Deletes the vault key when, at launch or on resume, the phone has no device lock. */
export function useDeviceLockCheck(): void {
  const dispatch = useStoreDispatch();
  const runCheck = useCallback(() => {
    // A failed check deletes nothing. The vault repeats it before unlocking and reports it there.
    dispatch(checkDeviceLock()).catch(() => undefined);
  }, [dispatch]);

  useEffect(runCheck, [runCheck]);
  useAppStatusListener((status) => {
    if (status === 'active') runCheck();
  });
}
