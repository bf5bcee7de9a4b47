import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmContext, type Confirmation, type RequestConfirmation } from '@/hooks/useConfirm';

import { OverlayHost } from '../layout/Overlay';
import { ConfirmDialog } from './ConfirmDialog';

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

/** Hosts overlays, and lets both screens and overlays ask for a confirmation. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((confirmation) => {
    Keyboard.dismiss();
    return new Promise((resolve) =>
      setPending((replaced) => {
        replaced?.resolve(false);
        return { ...confirmation, resolve };
      }),
    );
  }, []);

  function answerConfirmation(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      <OverlayHost>
        {children}
        {pending && <ConfirmDialog confirmation={pending} onAnswer={answerConfirmation} />}
      </OverlayHost>
    </ConfirmContext>
  );
}
