import type { ReactElement } from 'react';

import { WEEKDAY_NAMES } from '@/domain/digest/weekdays';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStore';
import { selectDigestSettings, selectNextPromptDate } from '@/redux/selectors/digestSelectors';

import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

export function DigestScheduleRow({ onPress }: { onPress: () => void }): ReactElement {
  const formatter = useFormatter();
  const { weekday } = useStoreSelector(selectDigestSettings);
  const nextPromptDate = useStoreSelector(selectNextPromptDate);

  return (
    <ListRow
      title={`Every ${WEEKDAY_NAMES[weekday]}`}
      subtitle={`Next on ${formatter.formatMonthDay(nextPromptDate)}`}
      leading={<IconCircle icon="calendar" tint="violet" />}
      hasChevron
      onPress={onPress}
    />
  );
}
