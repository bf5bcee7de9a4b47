import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';

import type { DateTimePickerProps } from '@/services/display';

/** Uses the imperative API: the library's component resets the dialog when a callback changes. */
export function AndroidDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const [initialValue] = useState(value);
  const reportResult = useEffectEvent((selectedValue: Date | null) =>
    selectedValue === null ? onCancel() : onConfirm(selectedValue),
  );

  useEffect(() => {
    let isOpen = true;

    function closePicker(selectedValue: Date | null): void {
      if (!isOpen) return;
      isOpen = false;
      reportResult(selectedValue);
    }

    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      onValueChange: (_event, selectedValue) => closePicker(selectedValue),
      onDismiss: () => closePicker(null),
      onError: () => closePicker(null),
    });

    return () => {
      if (!isOpen) return;
      // dismiss() triggers onDismiss, which must not reach an unmounted parent.
      isOpen = false;
      DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
    };
  }, [mode, initialValue]);

  return null;
}
