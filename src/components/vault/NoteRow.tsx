import type { ReactElement } from 'react';

import { toCalendarDate } from '@/domain/calendar';
import { getNoteTitle, type DecryptedNote } from '@/domain/vaultNotes';
import { useConfirm } from '@/hooks/useConfirm';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useFormatter } from '@/hooks/useFormatter';
import type { VaultSession } from '@/redux/vault/vaultSession';
import { showErrorToast, showToast } from '@/services/toasts';

import { IconButton } from '../ui/IconButton';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

interface NoteRowProps {
  session: VaultSession;
  note: DecryptedNote;
}

export function NoteRow({ session, note }: NoteRowProps): ReactElement {
  const { colors } = useDesignTokens();
  const requestConfirmation = useConfirm();
  const editedOn = useFormatter().formatDate(toCalendarDate(note.updatedAt));

  async function deleteDamagedNote(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete the damaged note?',
      message: 'Your other notes stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await session.deleteNote(note.id).then(() => showToast('Note deleted'), showErrorToast);
  }

  if (!note.content) {
    return (
      <ListRow
        title="Damaged note"
        subtitle={`This note from ${editedOn} cannot be opened.`}
        leading={<IconCircle icon="error" tint="amber" />}
        action={
          <IconButton
            icon="delete"
            label="Delete damaged note"
            color={colors.danger}
            onPress={deleteDamagedNote}
          />
        }
      />
    );
  }

  return (
    <ListRow
      title={getNoteTitle(note.content)}
      subtitle={`Edited ${editedOn}`}
      leading={<IconCircle icon="document" tint="violet" />}
      hasChevron
      onPress={() => session.openDraft(note)}
    />
  );
}
