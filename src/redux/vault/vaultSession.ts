import type { Services } from '@/services';

import type { StoreDispatch } from '../store';
import { createLockActions, type LockActions } from './lockActions';
import { createNoteActions, type NoteActions } from './noteActions';
import { createVaultStore, type VaultStore } from './vaultState';

/** The vault's state and actions during one visit to the Vault screen. */
export type VaultSession = Pick<VaultStore, 'getState' | 'subscribe'> & LockActions & NoteActions;

export function createVaultSession(dispatch: StoreDispatch, services: Services): VaultSession {
  const store = createVaultStore();
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    ...createLockActions(store, dispatch, services),
    ...createNoteActions(store, dispatch),
  };
}
