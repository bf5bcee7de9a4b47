import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';
import { Button } from '@/components/ui/Button';
import { DeviceLockGuide } from '@/components/vault/DeviceLockGuide';
import { LockedVault } from '@/components/vault/LockedVault';
import { UnlockedVault } from '@/components/vault/UnlockedVault';
import { VaultResetPanel } from '@/components/vault/VaultResetPanel';
import { useVaultSession, useVaultState } from '@/hooks/useVaultSession';

export function VaultScreen(): ReactElement {
  const session = useVaultSession();
  const state = useVaultState(session);
  const hasNotes = state.status === 'unlocked' && state.notes.length > 0;

  function renderContent(): ReactElement {
    switch (state.status) {
      case 'unlocked':
        return <UnlockedVault session={session} state={state} />;
      case 'noDeviceLock':
        return <DeviceLockGuide onRetry={session.unlockVault} />;
      case 'keyInvalidated':
        return <VaultResetPanel session={session} />;
      default:
        return <LockedVault status={state.status} onUnlock={session.unlockVault} />;
    }
  }

  return (
    <DetailScreen
      title="Vault"
      footer={
        state.status === 'unlocked' && (
          <Button
            label={hasNotes ? 'Add note' : 'Add your first note'}
            icon="add"
            variant={hasNotes ? 'outline' : 'filled'}
            onPress={() => session.openDraft(null)}
          />
        )
      }
    >
      {renderContent()}
    </DetailScreen>
  );
}
