import { formatInstant } from '@/domain/outageText';
import { selectToday } from '@/redux/selectors/recordSelectors';

import { useFormatter } from './useFormatter';
import { useStoreSelector } from './useStore';

/** The time of `instant`, with its day unless that is today. */
export function useInstantText(instant: Date): string {
  return formatInstant(instant, useStoreSelector(selectToday), useFormatter());
}
