import { UserFacingError } from '@/domain/errors';
import type { DecryptedNote, NoteContent } from '@/domain/vaultNotes';
import { showErrorToast } from '@/services/toasts';

import type { StoreDispatch } from '../store';
import { deleteVaultNote, listVaultNotes } from '../thunks/vaultThunks';
import { createNoteDraft, type NoteDraft } from './noteDraft';
import type { VaultStore } from './vaultState';

/** Each write rejects while the vault is closed, and closes the editor when it succeeds. */
export interface NoteActions {
  /** `note` is null for a new note. */
  openDraft(note: DecryptedNote | null): void;
  saveDraft(draft: NoteDraft, content: NoteContent): Promise<void>;
  discardDraft(draft: NoteDraft): Promise<void>;
  deleteDraft(draft: NoteDraft): Promise<void>;
  deleteNote(id: number): Promise<void>;
}

export function createNoteActions(store: VaultStore, dispatch: StoreDispatch): NoteActions {
  async function writeNotes(write: (key: CryptoKey) => Promise<void>): Promise<void> {
    const state = store.getState();
    if (state.status !== 'unlocked') {
      throw new UserFacingError('The vault has locked. Unlock it, then try again.');
    }
    await write(state.key);
    store.updateUnlockedState({ notes: await dispatch(listVaultNotes(state.key)), draft: null });
  }

  return {
    openDraft(note) {
      const state = store.getState();
      // The second tap of a double tap must not replace the draft that the editor already shows.
      if (state.status !== 'unlocked' || state.draft) return;
      store.updateUnlockedState({ draft: createNoteDraft(dispatch, note) });
    },
    saveDraft: (draft, content) => writeNotes((key) => draft.save(key, content)),
    // The editor closes even when an autosave cannot be undone, or it would have no way out.
    discardDraft: (draft) => writeNotes((key) => draft.discard(key).catch(showErrorToast)),
    deleteDraft: (draft) => writeNotes(draft.deleteNote),
    deleteNote: (id) => writeNotes(() => dispatch(deleteVaultNote(id))),
  };
}
