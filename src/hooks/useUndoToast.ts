import { useCallback } from 'react';

import { undoQuantityChanges, type QuantityChanges } from '@/redux/thunks/supplyThunks';
import { showToast } from '@/services/toasts';

import { useThunkRunner } from './useThunkRunner';

/** Returns a function that confirms a supply write with a toast that can undo `changes`. */
export function useUndoToast(): (message: string, changes: QuantityChanges) => void {
  const runThunk = useThunkRunner();

  return useCallback(
    (message, changes) =>
      showToast(message, { label: 'Undo', onPress: () => runThunk(undoQuantityChanges(changes)) }),
    [runThunk],
  );
}
