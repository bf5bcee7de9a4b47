import { createContext, useContext } from 'react';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function useConfirm(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmContext);
  if (!requestConfirmation) throw new Error('useConfirm was called outside ConfirmProvider');
  return requestConfirmation;
}
