import type { ReactElement } from 'react';

import { useConfirm } from '@/hooks/useConfirm';
import { useThunkRunner } from '@/hooks/useThunkRunner';
import { deleteAllVaultNotes } from '@/redux/thunks/vaultThunks';
import type { VaultSession } from '@/redux/vault/vaultSession';

import { EmptyPanel } from '../common/EmptyPanel';
import { Button } from '../ui/Button';

export function VaultResetPanel({ session }: { session: VaultSession }): ReactElement {
  const requestConfirmation = useConfirm();
  const runThunk = useThunkRunner();

  async function resetVault(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Reset the vault?',
      message: 'Every note in the vault is deleted for good. The rest of your data stays as it is.',
      confirmLabel: 'Delete notes and reset',
      isDestructive: true,
    });
    if (isConfirmed && (await runThunk(deleteAllVaultNotes(), 'Vault reset'))) {
      await session.lockVault();
    }
  }

  return (
    <EmptyPanel
      illustration="lock"
      title="These notes cannot be opened"
      message="Their key is no longer on this phone. That happens when the screen lock is removed. Reset the vault to start again with an empty one."
    >
      <Button label="Reset vault" variant="outline" isDestructive onPress={resetVault} />
      <Button label="Try again" variant="ghost" onPress={session.unlockVault} />
    </EmptyPanel>
  );
}
