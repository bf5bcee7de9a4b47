import type { Timestamp } from '@/types/primitives';

export interface NoteContent {
  title: string;
  body: string;
}

export interface DecryptedNote {
  id: number;
  updatedAt: Timestamp;
  /** Null when the stored note is damaged. */
  content: NoteContent | null;
}

export const EMPTY_NOTE_CONTENT: NoteContent = { title: '', body: '' };

export function isSameContent(first: NoteContent, second: NoteContent): boolean {
  return first.title === second.title && first.body === second.body;
}

export function isBlankContent({ title, body }: NoteContent): boolean {
  return title.trim() === '' && body.trim() === '';
}

/** An autosaved draft can lack a title. */
export function getNoteTitle({ title }: NoteContent): string {
  return title.trim() || 'Untitled note';
}

export function sortNotesByRecency(notes: readonly DecryptedNote[]): DecryptedNote[] {
  return [...notes].sort(
    (first, second) =>
      Date.parse(second.updatedAt) - Date.parse(first.updatedAt) || second.id - first.id,
  );
}
