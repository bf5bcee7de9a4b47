import { hasVaultTimedOut, type ClockReading } from '@/domain/vaultTimeout';
import type { Services } from '@/services';
import { acquireScreenProtection } from '@/services/screenProtection';
import type { AppStatus } from '@/services/system';
import { showErrorToast } from '@/services/toasts';

import type { StoreDispatch } from '../store';
import { checkDeviceLock, listVaultNotes, loadVaultKey } from '../thunks/vaultThunks';
import type { NoteDraft } from './noteDraft';
import type { ClosedVaultStatus, VaultStore } from './vaultState';

/** None of these rejects: a failure becomes a status that offers a retry. */
export interface LockActions {
  unlockVault(): Promise<void>;
  lockVault(): Promise<void>;
  /** Shows or clears the `noDeviceLock` status of a closed vault, without a prompt. */
  refreshDeviceLock(): Promise<void>;
  applyAppStatus(status: AppStatus): Promise<void>;
}

export function createLockActions(
  store: VaultStore,
  dispatch: StoreDispatch,
  { appState, authentication, clock, screenPrivacy }: Services,
): LockActions {
  let suspendedAt: ClockReading | null = null;
  let releaseProtection: (() => void) | null = null;
  /** A draft whose autosave failed at the last lock. The next unlock reopens it. */
  let unsavedDraft: NoteDraft | null = null;

  function readClocks(): ClockReading {
    return { wallMs: clock.getNow().getTime(), monotonicMs: clock.getMonotonicMs() };
  }

  async function closeVault(status: ClosedVaultStatus): Promise<void> {
    const state = store.getState();
    store.setState({ status });
    releaseProtection?.();
    releaseProtection = null;
    if (state.status !== 'unlocked' || !state.draft) return;
    try {
      await state.draft.autosave(state.key);
    } catch (error) {
      unsavedDraft = state.draft;
      showErrorToast(error, 'Your open note could not be saved. Unlock the vault to try again.');
    }
  }

  async function unlockVault(): Promise<void> {
    if (['authenticating', 'unlocked'].includes(store.getState().status)) return;
    const pendingState = { status: 'authenticating' } as const;
    store.setState(pendingState);
    // A lock during any of the steps below replaces the state and so cancels this attempt.
    const isCancelled = (): boolean => store.getState() !== pendingState;
    const endAttempt = (status: ClosedVaultStatus): void => {
      if (!isCancelled()) store.setState({ status });
    };

    try {
      if (!(await dispatch(checkDeviceLock()))) return endAttempt('noDeviceLock');
      const result = await authentication.authenticate('Unlock your vault');
      if (result === 'noDeviceLock') await dispatch(checkDeviceLock());
      if (result !== 'success') return endAttempt(result);
      if (isCancelled()) return;

      const key = await dispatch(loadVaultKey());
      if (!key) return endAttempt('keyInvalidated');
      const notes = await dispatch(listVaultNotes(key));
      const release = await acquireScreenProtection(screenPrivacy);
      if (isCancelled()) return release();

      // The prompt can resolve before the app is active again.
      const isConcealed = appState.getStatus() !== 'active';
      suspendedAt = isConcealed ? readClocks() : null;
      releaseProtection = release;
      store.setState({ status: 'unlocked', key, notes, draft: unsavedDraft, isConcealed });
      unsavedDraft = null;
    } catch {
      endAttempt('failed');
    }
  }

  async function refreshDeviceLock(): Promise<void> {
    const state = store.getState();
    if (state.status === 'authenticating' || state.status === 'unlocked') return;
    // After a failure the status stays, and unlockVault repeats the check.
    const hasDeviceLock = await dispatch(checkDeviceLock()).catch(() => null);
    if (hasDeviceLock === null || store.getState() !== state) return;
    if (!hasDeviceLock) store.setState({ status: 'noDeviceLock' });
    else if (state.status === 'noDeviceLock') store.setState({ status: 'locked' });
  }

  async function resumeUnlockedVault(): Promise<void> {
    const hasDeviceLock = await dispatch(checkDeviceLock()).catch(() => null);
    if (store.getState().status !== 'unlocked' || appState.getStatus() !== 'active') return;
    if (hasDeviceLock === null) return closeVault('failed');
    if (!hasDeviceLock) return closeVault('noDeviceLock');
    if (suspendedAt && hasVaultTimedOut(suspendedAt, readClocks())) return closeVault('locked');
    suspendedAt = null;
    store.updateUnlockedState({ isConcealed: false });
  }

  async function applyAppStatus(appStatus: AppStatus): Promise<void> {
    const state = store.getState();
    if (appStatus === 'active') {
      return state.status === 'unlocked' ? resumeUnlockedVault() : refreshDeviceLock();
    }
    if (state.status !== 'unlocked') return;

    suspendedAt ??= readClocks();
    store.updateUnlockedState({ isConcealed: true });
    // The OS can end a background process without notice. A later lock or save repeats a failure.
    if (appStatus === 'background') await state.draft?.autosave(state.key).catch(() => undefined);
  }

  return { unlockVault, lockVault: () => closeVault('locked'), refreshDeviceLock, applyAppStatus };
}
