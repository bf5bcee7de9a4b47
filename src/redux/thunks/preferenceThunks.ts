import type { Preferences } from '@/types/preferences';

import { commitChanges } from '../commitChanges';
import type { AsyncThunk } from '../store';

export function updatePreferences(changes: Partial<Omit<Preferences, 'id'>>): AsyncThunk {
  return commitChanges((unitOfWork) =>
    unitOfWork.saveSingleton('preferences', { ...unitOfWork.records.preferences, ...changes }),
  );
}
