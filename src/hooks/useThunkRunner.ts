import { useCallback } from 'react';

import type { AsyncThunk } from '@/redux/store';
import { showErrorToast, showToast } from '@/services/toasts';

import { useStoreDispatch } from './useStore';

type ThunkRunner = (thunk: AsyncThunk<unknown>, successMessage?: string) => Promise<boolean>;

/** Returns a stable function that dispatches a write, shows a failure as a toast and reports success. */
export function useThunkRunner(): ThunkRunner {
  const dispatch = useStoreDispatch();

  return useCallback(
    async (thunk, successMessage) => {
      try {
        await dispatch(thunk);
      } catch (error) {
        showErrorToast(error);
        return false;
      }
      if (successMessage) showToast(successMessage);
      return true;
    },
    [dispatch],
  );
}
