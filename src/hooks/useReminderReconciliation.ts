import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { selectDigestSettings } from '@/redux/selectors/digestSelectors';
import { selectPreferences, selectToday } from '@/redux/selectors/recordSelectors';
import {
  selectIsAnyReminderEnabled,
  selectScheduledReminders,
} from '@/redux/selectors/reminderSelectors';
import { selectSupplyItems } from '@/redux/selectors/supplySelectors';
import { createReminderReconciler } from '@/redux/thunks/reminderThunks';
import { showErrorToast } from '@/services/toasts';

import { useAppStatusListener } from './useAppStatusListener';
import { useStoreDispatch, useStoreSelector } from './useStore';

const DEBOUNCE_MS = 500;
const FAILURE_MESSAGE = 'Reminders could not be updated. Tideover will try again later.';

/** Keeps the OS schedule equal to the plan: at launch, after changes, and on each app status. */
export function useReminderReconciliation(): void {
  const dispatch = useStoreDispatch();
  const supplies = useStoreSelector(selectSupplyItems);
  const preferences = useStoreSelector(selectPreferences);
  const digestSettings = useStoreSelector(selectDigestSettings);
  const scheduledReminders = useStoreSelector(selectScheduledReminders);
  const today = useStoreSelector(selectToday);
  const isAnyReminderEnabled = useStoreSelector(selectIsAnyReminderEnabled);
  const [reconcileReminders] = useState(createReminderReconciler);
  const isFailingRef = useRef(false);

  async function runReconciliation(): Promise<void> {
    try {
      await dispatch(reconcileReminders);
      isFailingRef.current = false;
    } catch (error) {
      // Consecutive failures show one toast, or it would follow every save.
      if (isAnyReminderEnabled && !isFailingRef.current) showErrorToast(error, FAILURE_MESSAGE);
      isFailingRef.current = true;
    }
  }
  const runFromEffect = useEffectEvent(runReconciliation);

  useEffect(() => {
    runFromEffect();
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => runFromEffect(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [supplies, preferences, digestSettings, scheduledReminders, today]);

  // Leaving the foreground counts too: timers stop there, so the debounced run might never happen.
  useAppStatusListener(runReconciliation);
}
