import type { ReactElement } from 'react';

import { SHELF_LIVES } from '@/content/shelfLives';
import { addCalendarMonths } from '@/domain/calendar';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/recordSelectors';
import type { CalendarDate } from '@/types/primitives';

import { MenuSheet, type MenuAction } from '../layout/MenuSheet';

interface ReplacementDateSheetProps {
  onSelect: (expiresOn: CalendarDate | null) => void;
  onClose: () => void;
}

export function ReplacementDateSheet({
  onSelect,
  onClose,
}: ReplacementDateSheetProps): ReactElement {
  const formatter = useFormatter();
  const today = useStoreSelector(selectToday);

  const datedActions = SHELF_LIVES.map(({ label, monthCount }): MenuAction => {
    const expiresOn = addCalendarMonths(today, monthCount);
    return {
      icon: 'calendar',
      label,
      description: formatter.formatDate(expiresOn),
      onPress: () => onSelect(expiresOn),
    };
  });

  return (
    <MenuSheet
      title="How long does the new stock keep?"
      actions={[
        ...datedActions,
        { icon: 'close', label: 'No expiry date', onPress: () => onSelect(null) },
      ]}
      onClose={onClose}
    />
  );
}
