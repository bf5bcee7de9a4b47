import type { ReactElement } from 'react';

import type { ClosedVaultStatus } from '@/redux/vault/vaultState';

import { EmptyPanel } from '../common/EmptyPanel';
import { CardList } from '../ui/CardList';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

type LockedStatus = Exclude<ClosedVaultStatus, 'noDeviceLock' | 'keyInvalidated'>;

const PANEL_TEXT: Record<LockedStatus, { title: string; message: string; actionLabel: string }> = {
  locked: {
    title: 'Your vault is locked',
    message: 'It opens with the fingerprint, face, PIN or passcode that unlocks this phone.',
    actionLabel: 'Unlock vault',
  },
  authenticating: {
    title: 'Checking that it is you',
    message: 'Follow the prompt for your fingerprint, face or screen lock.',
    actionLabel: 'Unlocking',
  },
  cancelled: {
    title: 'Your vault is still locked',
    message: 'Unlocking was canceled. Try again whenever you are ready.',
    actionLabel: 'Try again',
  },
  lockedOut: {
    title: 'Too many tries for now',
    message: 'Wait a moment, or lock this phone and unlock it with its PIN or passcode.',
    actionLabel: 'Try again',
  },
  failed: {
    title: 'The vault could not be unlocked',
    message: 'Nothing has been deleted. If it happens again, restart this phone.',
    actionLabel: 'Try again',
  },
};

interface LockedVaultProps {
  status: LockedStatus;
  onUnlock: () => void;
}

export function LockedVault({ status, onUnlock }: LockedVaultProps): ReactElement {
  const { title, message, actionLabel } = PANEL_TEXT[status];

  return (
    <>
      <EmptyPanel
        illustration="lock"
        title={title}
        message={message}
        action={{ label: actionLabel, isBusy: status === 'authenticating', onPress: onUnlock }}
      />
      <CardList>
        <ListRow
          title="Encrypted on this phone"
          subtitle="For codes and other private notes"
          leading={<IconCircle icon="key" tint="violet" />}
        />
        <ListRow
          title="Locks by itself"
          subtitle="When you leave, or after a minute away"
          leading={<IconCircle icon="clock" tint="blue" />}
        />
        <ListRow
          title="Never shared"
          subtitle="Left out of backups, printouts and emails"
          leading={<IconCircle icon="hide" tint="teal" />}
        />
      </CardList>
    </>
  );
}
