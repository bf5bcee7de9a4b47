import type { AsyncThunk } from '@/redux/store';
import { undoQuantityChanges, type QuantityChanges } from '@/redux/thunks/supplyThunks';
import { showToast } from '@/services/toasts';

import { useThunkRunner } from './useThunkRunner';

type UndoableChangeRunner = (
  thunk: AsyncThunk<QuantityChanges>,
  message: string,
) => Promise<boolean>;

/** Returns a function that changes supply quantities, then shows `message` with an Undo button. */
export function useUndoableChange(): UndoableChangeRunner {
  const runThunk = useThunkRunner();

  return (thunk, message) =>
    runThunk(async (dispatch) => {
      const changes = await dispatch(thunk);
      if (changes.length === 0) return;
      showToast(message, { label: 'Undo', onPress: () => runThunk(undoQuantityChanges(changes)) });
    });
}
