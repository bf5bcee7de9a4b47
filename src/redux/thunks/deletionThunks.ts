import { vaultNoteRepository } from '@/database/repositories';
import { EMPTY_SNAPSHOT } from '@/database/snapshot';

import { commitChanges } from '../commitChanges';
import type { AsyncThunk } from '../store';

/**
 * Rejects, with nothing changed, when the tables cannot be emptied. After that, each cleanup step
 * runs even if another fails, and `isCleanupComplete` is false if one did.
 */
export function deleteAllData(): AsyncThunk<{ isCleanupComplete: boolean }> {
  return async (dispatch, _getState, { database, services }) => {
    await dispatch(
      commitChanges(async (unitOfWork) => {
        await vaultNoteRepository.deleteAllRows(unitOfWork.transaction);
        await unitOfWork.replaceSnapshot(EMPTY_SNAPSHOT);
      }),
    );

    const results = await Promise.allSettled([
      services.keyStorage.deleteKey(),
      services.notifications.cancelAllNotifications(),
      services.files.deleteCachedFiles(),
      database.compactFile(),
    ]);
    return { isCleanupComplete: results.every(({ status }) => status === 'fulfilled') };
  };
}
