import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DateTimePickerProps } from '@/services/display';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { darkColors, lightColors } from '@/theme/colors';

/** The iOS picker is an inline view without buttons, so this presents it as a sheet. */
export function IosDateTimePicker({
  mode,
  value,
  colorScheme,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [selectedValue, setSelectedValue] = useState(value);
  const insets = useSafeAreaInsets();
  const colors = colorScheme === 'dark' ? darkColors : lightColors;

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable
        accessible={false}
        onPress={onCancel}
        style={[styles.backdrop, { backgroundColor: colors.scrim }]}
      />
      <View
        onAccessibilityEscape={onCancel}
        style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
      >
        <View style={styles.toolbar}>
          <ToolbarButton label="Cancel" color={colors.textSecondary} onPress={onCancel} />
          <ToolbarButton
            label="Done"
            color={colors.primary}
            onPress={() => onConfirm(selectedValue)}
          />
        </View>
        <NativeDateTimePicker
          mode={mode}
          display="spinner"
          value={selectedValue}
          themeVariant={colorScheme}
          onValueChange={(_event, changedValue) => setSelectedValue(changedValue)}
          style={styles.picker}
        />
      </View>
    </Modal>
  );
}

interface ToolbarButtonProps {
  label: string;
  color: string;
  onPress: () => void;
}

function ToolbarButton({ label, color, onPress }: ToolbarButtonProps): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
    >
      <Text maxFontSizeMultiplier={2} style={[styles.buttonLabel, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0 },
  sheet: { marginTop: 'auto', borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.xs },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
  pressedButton: { opacity: 0.6 },
  // The system font, to match the native picker.
  buttonLabel: { fontSize: 17, fontWeight: '600' },
  picker: { alignSelf: 'center' },
});
