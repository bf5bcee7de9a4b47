import { useEffect, type ReactElement } from 'react';

import { useNavigateTo } from '@/hooks/useNavigateTo';
import { useReminderReconciliation } from '@/hooks/useReminderReconciliation';
import { useServices } from '@/hooks/useServices';
import { useStoreSelector } from '@/hooks/useStore';
import { selectCanOfferReminders } from '@/redux/selectors/reminderSelectors';
import type { Destination } from '@/types/navigation';
import type { ReminderKind } from '@/types/reminders';

import { ReminderOffer } from './ReminderOffer';

const DESTINATIONS: Record<ReminderKind, Destination> = {
  nudge: { name: 'Dashboard' },
  expiry: { name: 'Supplies', params: { filter: 'expiring' } },
  digest: { name: 'DigestSettings' },
};

/** Schedules notifications, opens the screen of a tapped one, and offers reminders once. */
export function ReminderCoordinator(): ReactElement | null {
  const { notifications } = useServices();
  const navigateTo = useNavigateTo();
  const canOfferReminders = useStoreSelector(selectCanOfferReminders);

  useReminderReconciliation();
  useEffect(
    () => notifications.subscribeToPresses((kind) => navigateTo(DESTINATIONS[kind])),
    [notifications, navigateTo],
  );

  return canOfferReminders ? <ReminderOffer /> : null;
}
