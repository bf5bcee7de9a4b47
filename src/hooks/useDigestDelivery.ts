import { useCallback, useEffect, useRef } from 'react';

import { selectQueuedDigest } from '@/redux/selectors/digestSelectors';
import { selectToday } from '@/redux/selectors/recordSelectors';
import { deliverQueuedDigest, type DeliveryOutcome } from '@/redux/thunks/digestThunks';
import { showErrorToast, showToast } from '@/services/toasts';

import { useAppStatusListener } from './useAppStatusListener';
import { useIsConnected } from './useIsConnected';
import { useStoreDispatch, useStoreSelector } from './useStore';

const WRITE_FAILED_MESSAGE = 'The digest is still queued. Tideover will try again later.';

function showOutcome(outcome: DeliveryOutcome): void {
  if (outcome.type === 'sent') showToast('Digest sent');
  if (outcome.type === 'failed' && outcome.retryDelayMs === null) {
    showErrorToast(null, `The digest was not sent. ${outcome.message}`);
  }
}

/**
 * Attempts the queued digest, one request at a time: at launch, on approval, on reconnection, on
 * resume and after the backoff delay. A date change also runs it, which drops an outdated digest.
 */
export function useDigestDelivery(): void {
  const dispatch = useStoreDispatch();
  const isConnected = useIsConnected();
  const today = useStoreSelector(selectToday);
  const idempotencyKey = useStoreSelector((state) => selectQueuedDigest(state)?.idempotencyKey);
  const isRunningRef = useRef(false);
  const isRerunRequestedRef = useRef(false);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const runDelivery = useCallback(
    async function runDelivery(): Promise<void> {
      isRerunRequestedRef.current = isRunningRef.current;
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      clearTimeout(retryTimerRef.current);

      const outcome = await dispatch(deliverQueuedDigest()).catch((error): DeliveryOutcome => {
        showErrorToast(error, WRITE_FAILED_MESSAGE);
        return { type: 'skipped' };
      });
      isRunningRef.current = false;
      showOutcome(outcome);

      if (outcome.type === 'failed' && outcome.retryDelayMs !== null) {
        retryTimerRef.current = setTimeout(runDelivery, outcome.retryDelayMs);
      } else if (isRerunRequestedRef.current) {
        await runDelivery();
      }
    },
    [dispatch],
  );

  useEffect(() => {
    runDelivery();
  }, [runDelivery, idempotencyKey, isConnected, today]);

  useAppStatusListener((status) => {
    if (status === 'active') runDelivery();
  });

  useEffect(() => () => clearTimeout(retryTimerRef.current), []);
}
