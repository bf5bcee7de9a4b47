import type { BatchWrite } from '@/domain/supplies/undo';
import type { AsyncThunk } from '@/redux/store';
import { undoBatchWrites } from '@/redux/thunks/supplyThunks';
import { showToast } from '@/services/toasts';

import { useThunkRunner } from './useThunkRunner';

type UndoableChangeRunner = (thunk: AsyncThunk<BatchWrite[]>, message: string) => Promise<boolean>;

/** Returns a function that changes supply quantities, then shows `message` with an Undo button. */
export function useUndoableChange(): UndoableChangeRunner {
  const runThunk = useThunkRunner();

  return (thunk, message) =>
    runThunk(async (dispatch) => {
      const writes = await dispatch(thunk);
      if (writes.length === 0) return;
      showToast(message, { label: 'Undo', onPress: () => runThunk(undoBatchWrites(writes)) });
    });
}
