import { useEffect, useState, type ReactElement } from 'react';

import { useCanInterrupt } from '@/hooks/useCanInterrupt';
import { useDigestDelivery } from '@/hooks/useDigestDelivery';
import { useServices } from '@/hooks/useServices';
import { useStoreSelector } from '@/hooks/useStore';
import { useThunkRunner } from '@/hooks/useThunkRunner';
import { selectIsPromptDue } from '@/redux/selectors/digestSelectors';
import { selectToday } from '@/redux/selectors/recordSelectors';
import { recordDigestPrompt } from '@/redux/thunks/digestThunks';
import type { CalendarDate } from '@/types/primitives';

import { DigestApprovalSheet } from './DigestApprovalSheet';

/** Delivers the queued digest, and shows each weekly prompt once. */
export function DigestCoordinator(): ReactElement | null {
  const runThunk = useThunkRunner();
  const { digestSender } = useServices();
  const today = useStoreSelector(selectToday);
  const isPromptDue = useStoreSelector(selectIsPromptDue) && digestSender !== null;
  const canInterrupt = useCanInterrupt();
  // Also held in state, so that the prompt does not reopen when recordDigestPrompt fails.
  const [promptedOn, setPromptedOn] = useState<CalendarDate | null>(null);
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  if (isPromptDue && canInterrupt && promptedOn !== today) {
    setPromptedOn(today);
    setIsPromptOpen(true);
  }

  useEffect(() => {
    if (promptedOn) runThunk(recordDigestPrompt());
  }, [promptedOn, runThunk]);
  useDigestDelivery();

  if (!isPromptOpen) return null;
  return (
    <DigestApprovalSheet
      title="Your weekly digest is ready"
      cancelLabel="Skip"
      onClose={() => setIsPromptOpen(false)}
    />
  );
}
