import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmContext, type Confirmation, type ConfirmationHost } from '@/hooks/useConfirm';

import { OverlayHost } from '../layout/Overlay';
import { ConfirmDialog } from './ConfirmDialog';

interface PendingConfirmation extends Confirmation {
  ownerId: string;
  resolve: (isConfirmed: boolean) => void;
}

/** Hosts overlays, and lets both screens and overlays ask for a confirmation. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const host = useMemo<ConfirmationHost>(
    () => ({
      showConfirmation(ownerId, confirmation) {
        Keyboard.dismiss();
        return new Promise((resolve) => setPending({ ...confirmation, ownerId, resolve }));
      },
      cancelConfirmation(ownerId) {
        setPending((current) => (current?.ownerId === ownerId ? null : current));
      },
    }),
    [],
  );

  // A cancelled or replaced confirmation resolves to false. An answered one is already resolved.
  useEffect(() => () => pending?.resolve(false), [pending]);

  function answerConfirmation(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={host}>
      <OverlayHost>
        {children}
        {pending && <ConfirmDialog confirmation={pending} onAnswer={answerConfirmation} />}
      </OverlayHost>
    </ConfirmContext>
  );
}
