import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { spacing } from '@/theme';

import { TextField } from '../form/TextField';
import { Icon } from '../ui/Icon';
import type { SupplyForm } from './supplyForm';

interface AmountInputProps {
  control: SupplyForm['control'];
  name: 'quantity' | 'litersPerUnit' | 'kcalPerUnit';
  label: string;
  /** When false, an icon marks an invalid value and the parent shows the message. */
  shouldShowMessage: boolean;
  autoFocus?: boolean;
  onChangeText?: () => void;
}

export function AmountInput({
  control,
  name,
  label,
  shouldShowMessage,
  autoFocus,
  onChangeText,
}: AmountInputProps): ReactElement {
  const { colors } = useDesignTokens();
  const {
    field: { ref: registerInput, value, onChange: setValue, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      ref={registerInput}
      label={label}
      value={value}
      errorMessage={shouldShowMessage ? fieldState.error?.message : undefined}
      keyboardType="decimal-pad"
      selectTextOnFocus
      autoFocus={autoFocus}
      onChangeText={(text) => {
        setValue(text);
        onChangeText?.();
      }}
      onBlur={markTouched}
      accessory={
        fieldState.invalid &&
        !shouldShowMessage && (
          <View style={styles.errorIcon}>
            <Icon name="error" color={colors.danger} size={18} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  errorIcon: { marginLeft: -spacing.md, marginRight: spacing.xs },
});
