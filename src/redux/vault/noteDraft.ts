import {
  EMPTY_NOTE_CONTENT,
  isBlankContent,
  isSameContent,
  type DecryptedNote,
  type NoteContent,
} from '@/domain/vaultNotes';
import { createSerialQueue } from '@/services/serialQueue';

import type { StoreDispatch } from '../store';
import { deleteVaultNote, saveVaultNote } from '../thunks/vaultThunks';

/** The note that is open in the editor. */
export interface NoteDraft {
  isNew: boolean;
  getContent(): NoteContent;
  setContent(content: NoteContent): void;
  /** True when the content differs from that at the start of editing. */
  hasChanges(): boolean;
  /** Stores the content as typed, unless it is blank or already stored. */
  autosave(key: CryptoKey): Promise<void>;
  save(key: CryptoKey, content: NoteContent): Promise<void>;
  /** Undoes any autosave. */
  discard(key: CryptoKey): Promise<void>;
  deleteNote(): Promise<void>;
}

/** `note` is null for a new note. */
export function createNoteDraft(dispatch: StoreDispatch, note: DecryptedNote | null): NoteDraft {
  const initialContent = note?.content ?? EMPTY_NOTE_CONTENT;
  let typedContent = initialContent;
  let storedContent = initialContent;
  let noteId = note?.id;

  // Writes run in order, so that a save updates the row that a pending autosave inserts.
  const enqueueWrite = createSerialQueue();

  async function storeContent(key: CryptoKey, content: NoteContent): Promise<void> {
    if (isSameContent(content, storedContent)) return;
    noteId = await dispatch(saveVaultNote(key, content, noteId));
    storedContent = content;
  }

  async function deleteStoredNote(): Promise<void> {
    if (noteId !== undefined) await dispatch(deleteVaultNote(noteId));
  }

  return {
    isNew: note === null,
    getContent: () => typedContent,
    setContent(content) {
      typedContent = content;
    },
    hasChanges: () => !isSameContent(typedContent, initialContent),
    autosave: (key) =>
      enqueueWrite(async () => {
        if (!isBlankContent(typedContent)) await storeContent(key, typedContent);
      }),
    save: (key, content) =>
      enqueueWrite(async () => {
        await storeContent(key, content);
        typedContent = content;
      }),
    discard: (key) =>
      enqueueWrite(async () => {
        await (note ? storeContent(key, initialContent) : deleteStoredNote());
        typedContent = initialContent;
      }),
    deleteNote: () =>
      enqueueWrite(async () => {
        await deleteStoredNote();
        typedContent = EMPTY_NOTE_CONTENT;
      }),
  };
}
