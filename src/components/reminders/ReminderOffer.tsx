import { useEffect, useState, type ReactElement } from 'react';

import { useCanInterrupt } from '@/hooks/useCanInterrupt';
import { useHasAddedExpiryDate } from '@/hooks/useHasAddedExpiryDate';

import { ReminderOfferSheet } from './ReminderOfferSheet';

/** Lets the editor close and its toast appear first. */
const OFFER_DELAY_MS = 1200;

export function ReminderOffer(): ReactElement | null {
  const hasAddedExpiryDate = useHasAddedExpiryDate();
  const canInterrupt = useCanInterrupt();
  const [status, setStatus] = useState<'waiting' | 'open' | 'closed'>('waiting');
  const shouldOpen = status === 'waiting' && hasAddedExpiryDate && canInterrupt;

  useEffect(() => {
    if (!shouldOpen) return;
    const timer = setTimeout(() => setStatus('open'), OFFER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldOpen]);

  return status === 'open' ? <ReminderOfferSheet onClose={() => setStatus('closed')} /> : null;
}
