import { DISCARD_CONFIRMATION, useConfirm } from './useConfirm';

/** Returns a function that calls `onLeave`, after a confirmation when `isDirty`. */
export function useDiscardGuard(isDirty: boolean, onLeave: () => void): () => Promise<void> {
  const requestConfirmation = useConfirm();

  return async () => {
    if (!isDirty || (await requestConfirmation(DISCARD_CONFIRMATION))) onLeave();
  };
}
