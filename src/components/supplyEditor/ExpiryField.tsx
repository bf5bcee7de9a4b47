import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SHELF_LIVES } from '@/content/shelfLives';
import { addCalendarMonths, toCalendarDate, toLocalMidnight } from '@/domain/calendar';
import { formatDateInput } from '@/domain/input/formatDateInput';
import { parseDate } from '@/domain/input/parseDate';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useStoreSelector } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/recordSelectors';
import { spacing } from '@/theme';
import type { CalendarDate } from '@/types/primitives';

import { FormTextField } from '../form/FormTextField';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { IconButton } from '../ui/IconButton';
import { fillFields, type SupplyForm } from './supplyForm';

/** The expiry date: typed, picked, or chosen as a shelf life. */
export function ExpiryField({ form }: { form: SupplyForm }): ReactElement {
  const { colors, colorScheme } = useDesignTokens();
  const { DateTimePicker } = useServices();
  const formatter = useFormatter();
  const today = useStoreSelector(selectToday);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const text = useWatch({ control: form.control, name: 'expiresOn' });
  const result = parseDate(text, formatter.languageTag);
  const date = 'value' in result ? result.value : null;
  const understoodText = date && formatDateInput(date, formatter);

  function setDate(newDate: CalendarDate | null): void {
    fillFields(form, { expiresOn: newDate ? formatDateInput(newDate, formatter) : '' });
  }

  function confirmPicker(picked: Date): void {
    setDate(toCalendarDate(picked));
    setIsPickerOpen(false);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <View style={styles.field}>
      <FormTextField
        control={form.control}
        name="expiresOn"
        label="Expiry date (optional)"
        placeholder={`Such as 03/${Number(today.slice(0, 4)) + 1}`}
        hint={
          understoodText && understoodText !== text ? `Understood as ${understoodText}` : undefined
        }
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        onBlur={() => date && setDate(date)}
        accessory={
          <IconButton
            icon="calendar"
            label="Pick a date"
            color={colors.textSecondary}
            onPress={openPicker}
          />
        }
      />
      <ChipRow>
        {SHELF_LIVES.map(({ label, monthCount }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => setDate(addCalendarMonths(today, monthCount))}
          />
        ))}
        <Chip label="None" onPress={() => setDate(null)} />
      </ChipRow>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          value={toLocalMidnight(date ?? today)}
          colorScheme={colorScheme}
          onConfirm={confirmPicker}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
