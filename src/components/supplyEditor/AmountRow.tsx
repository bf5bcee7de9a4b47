import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getSizeLabel } from '@/domain/supplies/containerSize';
import { getCaloriesLabel } from '@/domain/supplies/labelAmounts';
import { getLitersPerVolumeUnit } from '@/domain/units';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { spacing } from '@/theme';

import { FieldError } from '../form/FieldError';
import { FieldRow } from '../form/FieldRow';
import { FormTextField } from '../form/FormTextField';
import { SelectField } from '../form/SelectField';
import type { SupplyForm } from './supplyForm';

interface AmountRowProps {
  form: SupplyForm;
  shouldFocus: boolean;
  onChangeQuantity: () => void;
  onPressUnit: () => void;
}

/** Side by side, the fields are too narrow for error messages, so those go below the row. */
export function AmountRow({
  form: { control },
  shouldFocus,
  onChangeQuantity,
  onPressUnit,
}: AmountRowProps): ReactElement {
  const { unitSystem } = useFormatter();
  const isStacked = useIsNarrowLayout();
  const [category, unit] = useWatch({ control, name: ['category', 'unit'] });
  const { errors } = useFormState({ control });

  function findFactorField(): { name: 'litersPerUnit' | 'kcalPerUnit'; label: string } | null {
    if (category === 'food') return { name: 'kcalPerUnit', label: getCaloriesLabel(unit) };
    const hasSize = category === 'water' && getLitersPerVolumeUnit(unit) === null;
    return hasSize ? { name: 'litersPerUnit', label: getSizeLabel(unitSystem) } : null;
  }

  const factorField = findFactorField();
  const factorError = factorField && errors[factorField.name];

  return (
    <View style={styles.container}>
      <FieldRow>
        <FormTextField
          control={control}
          name="quantity"
          label="Quantity"
          keyboardType="decimal-pad"
          selectTextOnFocus
          isErrorMessageHidden={!isStacked}
          autoFocus={shouldFocus}
          onChangeText={onChangeQuantity}
        />
        <SelectField label="Unit" value={unit} onPress={onPressUnit} />
        {factorField && (
          <FormTextField
            key={factorField.name}
            control={control}
            keyboardType="decimal-pad"
            selectTextOnFocus
            isErrorMessageHidden={!isStacked}
            {...factorField}
          />
        )}
      </FieldRow>
      {!isStacked && (
        <>
          <FieldError message={errors.quantity && `Quantity: ${errors.quantity.message}`} />
          <FieldError message={factorError && `${factorField.label}: ${factorError.message}`} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
