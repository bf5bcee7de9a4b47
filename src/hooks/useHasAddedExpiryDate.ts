import { useState } from 'react';

import { selectHousehold } from '@/redux/selectors/recordSelectors';
import { selectUpcomingExpiryCount } from '@/redux/selectors/reminderSelectors';

import { useStoreSelector } from './useStore';

/** True once the user has added an item with an upcoming expiry since the launch or a restore. */
export function useHasAddedExpiryDate(): boolean {
  const household = useStoreSelector(selectHousehold);
  const expiryCount = useStoreSelector(selectUpcomingExpiryCount);
  const [baseline, setBaseline] = useState({ household, expiryCount });

  // A restore replaces the household object together with the items, which an addition never does.
  if (household !== baseline.household || expiryCount < baseline.expiryCount) {
    setBaseline({ household, expiryCount });
    return false;
  }
  return expiryCount > baseline.expiryCount;
}
