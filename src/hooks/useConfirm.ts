import { createContext, useContext, useEffect, useId } from 'react';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ConfirmationHost {
  showConfirmation(ownerId: string, confirmation: Confirmation): Promise<boolean>;
  cancelConfirmation(ownerId: string): void;
}

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export const ConfirmContext = createContext<ConfirmationHost | null>(null);

/** A confirmation that is open when the calling component unmounts closes and resolves to false. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const ownerId = useId();
  const host = useContext(ConfirmContext);
  if (!host) throw new Error('useConfirm was called outside ConfirmProvider');

  useEffect(() => () => host.cancelConfirmation(ownerId), [host, ownerId]);

  return (confirmation) => host.showConfirmation(ownerId, confirmation);
}
