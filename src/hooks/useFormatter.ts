import type { Formatter } from '@/domain/formatter';
import { selectFormatter } from '@/redux/selectors/recordSelectors';

import { useStoreSelector } from './useStore';

export function useFormatter(): Formatter {
  return useStoreSelector(selectFormatter);
}
