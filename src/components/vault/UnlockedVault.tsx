import type { ReactElement } from 'react';

import type { VaultSession } from '@/redux/vault/vaultSession';
import type { UnlockedVaultState } from '@/redux/vault/vaultState';

import { EmptyPanel } from '../common/EmptyPanel';
import { CardList } from '../ui/CardList';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { TextLink } from '../ui/TextLink';
import { ConcealableView } from './ConcealableView';
import { NoteEditorSheet } from './NoteEditorSheet';
import { NoteRow } from './NoteRow';

interface UnlockedVaultProps {
  session: VaultSession;
  state: UnlockedVaultState;
}

export function UnlockedVault({
  session,
  state: { notes, draft },
}: UnlockedVaultProps): ReactElement {
  const onlyCopyNotice = (
    <Notice
      icon="info"
      title="These notes stay on this phone"
      message="They are not in backups, and they cannot be opened once the screen lock is removed. Keep a copy of anything you could not replace."
    />
  );

  return (
    <ConcealableView session={session}>
      <CardList>
        <ListRow
          title="Unlocked"
          subtitle="Locks after a minute away"
          leading={<IconCircle icon="lockOpen" tint="green" />}
          action={<TextLink label="Lock now" onPress={session.lockVault} />}
          isActionWide
        />
      </CardList>

      {notes.length === 0 ? (
        <>
          {onlyCopyNotice}
          <EmptyPanel
            illustration="note"
            title="No notes yet"
            message="Keep policy numbers, door codes and where the spare key is."
          />
        </>
      ) : (
        <>
          <CardList>
            {notes.map((note) => (
              <NoteRow key={note.id} session={session} note={note} />
            ))}
          </CardList>
          {onlyCopyNotice}
        </>
      )}

      {draft && <NoteEditorSheet session={session} draft={draft} />}
    </ConcealableView>
  );
}
