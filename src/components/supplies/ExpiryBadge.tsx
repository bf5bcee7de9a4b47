import type { ReactElement } from 'react';

import { describeExpiry, isExpired } from '@/domain/expiry';
import { useStoreSelector } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/recordSelectors';
import type { CalendarDate } from '@/types/primitives';

import { Badge } from '../ui/Badge';

interface ExpiryBadgeProps {
  expiresOn: CalendarDate;
  /** True when the line also has unexpired stock. */
  isPartial?: boolean;
}

export function ExpiryBadge({ expiresOn, isPartial = false }: ExpiryBadgeProps): ReactElement {
  const today = useStoreSelector(selectToday);

  if (!isExpired({ expiresOn }, today))
    return <Badge label={describeExpiry(expiresOn, today)} tint="amber" />;
  return <Badge label={isPartial ? 'Partly expired' : 'Expired'} tint="neutral" />;
}
