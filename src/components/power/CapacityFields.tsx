import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { CELL_VOLTS, convertCapacityToWh, isLikelyMah, type Capacity } from '@/domain/power';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';
import {
  createCapacitySchema,
  type PowerSourceFields,
  type SourceFormValues,
} from '@/validations/power';

import { ChoiceChips } from '../form/ChoiceChips';
import { FieldRow } from '../form/FieldRow';
import { FormTextField } from '../form/FormTextField';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Notice } from '../ui/Notice';
import { Typography } from '../ui/Typography';
import { USER_EDIT_OPTIONS } from './setValueOptions';

const UNIT_CHOICES = (['Wh', 'mAh', 'Ah'] as const).map((unit) => ({ value: unit, label: unit }));

interface CapacityFieldsProps {
  form: UseFormReturn<SourceFormValues, unknown, PowerSourceFields>;
}

export function CapacityFields({ form }: CapacityFieldsProps): ReactElement {
  const { languageTag, formatNumber } = useFormatter();
  const { control } = form;
  const values = useWatch({ control, name: 'capacity' });
  const capacity = createCapacitySchema(languageTag).safeParse(values).data;
  const formatWh = (value: Capacity): string => `${formatNumber(convertCapacityToWh(value))} Wh`;

  // The limit applies to the converted value, so the unit and the voltage affect the amount's error.
  function revalidateAmount(): void {
    if (values.amount !== '') form.trigger('capacity.amount');
  }

  function changeUnit(unit: Capacity['unit']): void {
    form.setValue('capacity.unit', unit, USER_EDIT_OPTIONS);
    revalidateAmount();
  }

  return (
    <View style={styles.fields}>
      <FieldRow>
        <FormTextField
          control={control}
          name="capacity.amount"
          label="Capacity"
          suffix={values.unit}
          keyboardType="decimal-pad"
        />
        {values.unit === 'Ah' && (
          <FormTextField
            control={control}
            name="capacity.volts"
            label="Voltage"
            suffix="V"
            keyboardType="decimal-pad"
            onChangeText={revalidateAmount}
          />
        )}
      </FieldRow>
      <ChoiceChips
        label="Capacity unit"
        isLabelHidden
        choices={UNIT_CHOICES}
        value={values.unit}
        onChange={changeUnit}
      />
      {capacity && capacity.unit !== 'Wh' && (
        <Typography variant="caption">
          That is {formatWh(capacity)}
          {capacity.unit === 'mAh' && `, at ${formatNumber(CELL_VOLTS)} V`}.
        </Typography>
      )}
      {capacity && isLikelyMah(capacity) && (
        <Notice
          tint="amber"
          title="Did you mean mAh?"
          message={`Power banks are labeled in mAh, and ${formatNumber(capacity.amount)} mAh is ${formatWh({ ...capacity, unit: 'mAh' })}. For a home battery, keep Wh.`}
        >
          <ChipRow>
            <Chip label="Use mAh" emphasis="outline" onPress={() => changeUnit('mAh')} />
          </ChipRow>
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xs },
});
