import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { ChoiceChips } from '../form/ChoiceChips';
import { FormTextField } from '../form/FormTextField';

const CHARGE_CHOICES = ['25', '50', '75', '100'].map((value) => ({
  value,
  label: `${value}%`,
}));

interface ChargeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  onChoose: (text: string) => void;
}

export function ChargeField<Values extends FieldValues, Output>({
  control,
  name,
  onChoose,
}: ChargeFieldProps<Values, Output>): ReactElement {
  const text: string = useWatch({ control, name });

  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name={name}
        label="Charge"
        suffix="%"
        keyboardType="number-pad"
        selectTextOnFocus
      />
      <ChoiceChips
        label="Common charge levels"
        isLabelHidden
        choices={CHARGE_CHOICES}
        value={text}
        onChange={onChoose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
