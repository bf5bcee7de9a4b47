import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';

import { createVaultSession, type VaultSession } from '@/redux/vault/vaultSession';
import type { VaultState } from '@/redux/vault/vaultState';

import { useAppStatusListener } from './useAppStatusListener';
import { useServices } from './useServices';
import { useStoreDispatch } from './useStore';

/** Creates a session that starts locked, and locks when the screen loses focus or unmounts. */
export function useVaultSession(): VaultSession {
  const dispatch = useStoreDispatch();
  const services = useServices();
  const [session] = useState(() => createVaultSession(dispatch, services));

  useAppStatusListener(session.applyAppStatus);
  useFocusEffect(
    useCallback(() => {
      session.refreshDeviceLock();
      return () => {
        session.lockVault();
      };
    }, [session]),
  );

  return session;
}

export function useVaultState(session: VaultSession): VaultState {
  return useSyncExternalStore(session.subscribe, session.getState);
}
