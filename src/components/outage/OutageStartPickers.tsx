import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { toCalendarDate } from '@/domain/calendar';
import { combineDayAndTime, isWithinLastDay, resolveStartTime } from '@/domain/outageStart';
import { useServices } from '@/hooks/useServices';

import { FieldError } from '../form/FieldError';
import { Divider } from '../ui/Divider';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

type PickerMode = 'date' | 'time';

interface OutageStartPickersProps {
  start: Date;
  onChange: (start: Date) => void;
}

export function OutageStartPickers({ start, onChange }: OutageStartPickersProps): ReactElement {
  const { clock, DateTimePicker } = useServices();
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);
  const [hasPickedDay, setHasPickedDay] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function applyTime(time: Date): void {
    const now = clock.getNow();
    const shouldKeepDay = hasPickedDay || !isWithinLastDay(start, now);
    onChange(resolveStartTime(shouldKeepDay ? start : now, time, now));
  }

  function applyDay(day: Date): void {
    if (toCalendarDate(day) > toCalendarDate(clock.getNow())) {
      setErrorMessage('Choose today or an earlier day.');
      return;
    }
    setHasPickedDay(true);
    onChange(combineDayAndTime(day, start));
  }

  function applyPickedValue(value: Date): void {
    setPickerMode(null);
    setErrorMessage(null);
    if (pickerMode === 'time') applyTime(value);
    else applyDay(value);
  }

  return (
    <View>
      <ListRow
        title="Set a time"
        leading={<IconCircle icon="clock" />}
        hasChevron
        onPress={() => setPickerMode('time')}
      />
      <Divider />
      <ListRow
        title="Set a day"
        leading={<IconCircle icon="calendar" />}
        hasChevron
        onPress={() => setPickerMode('date')}
      />
      <FieldError message={errorMessage} />
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          value={start}
          colorScheme="dark"
          onConfirm={applyPickedValue}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </View>
  );
}
