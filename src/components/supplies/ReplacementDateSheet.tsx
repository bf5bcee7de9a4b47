import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SHELF_LIVES } from '@/content/shelfLives';
import { addCalendarMonths, toCalendarDate, toLocalMidnight } from '@/domain/calendar';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useStoreSelector } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/recordSelectors';
import type { CalendarDate } from '@/types/primitives';

import { Sheet } from '../layout/Sheet';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';

interface ReplacementDateSheetProps {
  name: string;
  onSelect: (expiresOn: CalendarDate | null) => void;
  onClose: () => void;
}

export function ReplacementDateSheet({
  name,
  onSelect,
  onClose,
}: ReplacementDateSheetProps): ReactElement {
  const { colorScheme } = useDesignTokens();
  const { DateTimePicker } = useServices();
  const formatter = useFormatter();
  const today = useStoreSelector(selectToday);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(expiresOn: CalendarDate | null): void {
    onClose();
    onSelect(expiresOn);
  }

  return (
    <Sheet title={`Replace “${name}”`} isCompact onClose={onClose}>
      <Typography isSecondary>How long does the new stock keep?</Typography>
      <View>
        {SHELF_LIVES.map(({ label, monthCount }) => {
          const expiresOn = addCalendarMonths(today, monthCount);
          return (
            <ListRow
              key={label}
              title={label}
              subtitle={formatter.formatDate(expiresOn)}
              leading={<IconCircle icon="clock" size={32} />}
              onPress={() => selectDate(expiresOn)}
            />
          );
        })}
        <ListRow
          title="Pick a date"
          leading={<IconCircle icon="calendar" size={32} />}
          onPress={() => setIsPickerOpen(true)}
        />
        <ListRow
          title="No expiry date"
          leading={<IconCircle icon="close" size={32} />}
          onPress={() => selectDate(null)}
        />
      </View>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          value={toLocalMidnight(today)}
          colorScheme={colorScheme}
          onConfirm={(picked) => selectDate(toCalendarDate(picked))}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
