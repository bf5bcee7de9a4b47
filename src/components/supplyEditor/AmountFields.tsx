import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { isRunwayCategory } from '@/domain/runway';
import { findCatalogEntryByName } from '@/domain/supplies/catalogItems';
import { describeCatalogEntry } from '@/domain/supplies/catalogText';
import { getSizeLabel } from '@/domain/supplies/containerSize';
import { measureMultipack, type Multipack } from '@/domain/supplies/multipack';
import { canKeepFactors, getLitersPerVolumeUnit, isMeasureUnit } from '@/domain/units';
import { useFormatter } from '@/hooks/useFormatter';
import { formatContainerSize } from '@/validations/supplyEditor';

import { FieldRow } from '../form/FieldRow';
import { FormTextField } from '../form/FormTextField';
import { SelectField } from '../form/SelectField';
import { TextLink } from '../ui/TextLink';
import { Typography } from '../ui/Typography';
import { CaloriesSheet } from './CaloriesSheet';
import { MultipackSheet } from './MultipackSheet';
import { fillFields, type SupplyForm } from './supplyForm';
import { UnitSheet } from './UnitSheet';

interface AmountFieldsProps {
  form: SupplyForm;
  shouldFocus: boolean;
}

/** Quantity, unit, and the liters or calories in one unit. */
export function AmountFields({ form, shouldFocus }: AmountFieldsProps): ReactElement {
  const { control } = form;
  const formatter = useFormatter();
  const [name, category, unit, kcalPerUnit] = useWatch({
    control,
    name: ['name', 'category', 'unit', 'kcalPerUnit'],
  });
  const [openSheet, setOpenSheet] = useState<'unit' | 'water' | 'food' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const hasVolumeUnit = getLitersPerVolumeUnit(unit) !== null;
  const entry = category === 'food' ? findCatalogEntryByName(name) : undefined;
  const isTypicalValue =
    entry?.category === 'food' &&
    entry.unit === unit &&
    kcalPerUnit === formatter.formatInput(entry.kcalPerUnit);

  function changeUnit(newUnit: string): void {
    const clearedFactors = canKeepFactors(unit, newUnit)
      ? {}
      : { litersPerUnit: '', kcalPerUnit: '' };
    fillFields(form, { unit: newUnit, ...clearedFactors });
  }

  function applyMultipack(multipack: Multipack): void {
    const amount = measureMultipack(multipack, unit);
    // A typed quantity still holds while the unit stays the same.
    const typedQuantity = amount.unit === unit ? form.getValues('quantity') : '';
    fillFields(form, {
      quantity: typedQuantity || formatter.formatInput(amount.quantity),
      unit: amount.unit,
      litersPerUnit: formatContainerSize(amount.litersPerUnit, formatter),
    });
  }

  return (
    <View>
      <FieldRow>
        <FormTextField
          control={control}
          name="quantity"
          label="Quantity"
          keyboardType="decimal-pad"
          selectTextOnFocus
          autoFocus={shouldFocus}
        />
        <SelectField label="Unit" value={unit} onPress={() => setOpenSheet('unit')} />
        {category === 'water' && !hasVolumeUnit && (
          <FormTextField
            control={control}
            name="litersPerUnit"
            label={getSizeLabel(formatter.unitSystem)}
            keyboardType="decimal-pad"
          />
        )}
        {category === 'food' && (
          <FormTextField
            control={control}
            name="kcalPerUnit"
            label={isMeasureUnit(unit) ? `Calories per ${unit}` : 'Calories each'}
            keyboardType="decimal-pad"
          />
        )}
      </FieldRow>
      {isRunwayCategory(category) && (
        <TextLink
          icon="calculator"
          label="Read it off the label"
          onPress={() => setOpenSheet(category)}
        />
      )}
      {isTypicalValue && (
        <Typography variant="caption">
          Typical value: {describeCatalogEntry(entry, formatter)}. Change it if your label differs.
        </Typography>
      )}

      {openSheet === 'unit' && <UnitSheet unit={unit} onSelect={changeUnit} onClose={closeSheet} />}
      {openSheet === 'water' && <MultipackSheet onApply={applyMultipack} onClose={closeSheet} />}
      {openSheet === 'food' && (
        <CaloriesSheet
          unit={unit}
          onApply={(kcal) => fillFields(form, { kcalPerUnit: formatter.formatInput(kcal) })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
