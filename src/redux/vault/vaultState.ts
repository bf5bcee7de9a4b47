import type { DecryptedNote } from '@/domain/vaultNotes';

import type { NoteDraft } from './noteDraft';

export type ClosedVaultStatus =
  | 'locked'
  | 'authenticating'
  | 'cancelled'
  | 'lockedOut'
  | 'failed'
  | 'noDeviceLock'
  | 'keyInvalidated';

export interface UnlockedVaultState {
  status: 'unlocked';
  key: CryptoKey;
  notes: DecryptedNote[];
  draft: NoteDraft | null;
  /** True from the moment the app stops being active until the resume check has passed. */
  isConcealed: boolean;
}

export type VaultState = { status: ClosedVaultStatus } | UnlockedVaultState;

/** A store of its own, because the key and the plaintext must never enter the Redux store. */
export interface VaultStore {
  getState(): VaultState;
  setState(state: VaultState): void;
  /** Does nothing while the vault is closed. */
  updateUnlockedState(changes: Partial<UnlockedVaultState>): void;
  subscribe(listener: () => void): () => void;
}

export function createVaultStore(): VaultStore {
  const listeners = new Set<() => void>();
  let currentState: VaultState = { status: 'locked' };

  function setState(state: VaultState): void {
    currentState = state;
    listeners.forEach((listener) => listener());
  }

  return {
    getState: () => currentState,
    setState,
    updateUnlockedState(changes) {
      if (currentState.status === 'unlocked') setState({ ...currentState, ...changes });
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
