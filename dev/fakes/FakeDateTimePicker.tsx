import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import { Button, Modal, StyleSheet, Text, TextInput, View } from 'react-native';

import type { DateTimePickerProps } from '@/services/display';

const FIELDS = {
  date: { label: 'Picker date', pattern: 'yyyy-MM-dd' },
  time: { label: 'Picker time', pattern: 'HH:mm' },
};

const BUTTON_COLOR = '#1B4F8A';

export function FakeDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { label, pattern } = FIELDS[mode];
  const [text, setText] = useState(format(value, pattern));
  const pickedValue = parse(text, pattern, value);

  return (
    <Modal transparent aria-label="System picker" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View testID="date-time-picker" style={styles.dialog}>
          <Text>{`${label} (${pattern})`}</Text>
          <TextInput aria-label={label} value={text} onChangeText={setText} style={styles.input} />
          <View style={styles.actions}>
            <Button title="Cancel" color={BUTTON_COLOR} onPress={onCancel} />
            <Button
              title="Done"
              color={BUTTON_COLOR}
              disabled={!isValid(pickedValue)}
              onPress={() => onConfirm(pickedValue)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 32, backgroundColor: '#00000080' },
  dialog: { gap: 12, padding: 20, borderRadius: 14, backgroundColor: '#FFFFFF' },
  input: { padding: 12, borderWidth: 1, borderColor: '#5A6B7D', borderRadius: 8, fontSize: 17 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: 12 },
});
