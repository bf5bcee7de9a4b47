import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { findCatalogEntryByName } from '@/domain/supplies/catalogItems';
import { describeCatalogEntry } from '@/domain/supplies/catalogText';
import { getLitersPerVolumeUnit } from '@/domain/units';
import { useFormatter } from '@/hooks/useFormatter';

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
    entry !== undefined && kcalPerUnit === formatter.formatInput(entry.kcalPerUnit);

  function changeUnit(newUnit: string): void {
    // The liters in one gallon say nothing about one bottle.
    const shouldClearLiters = category === 'water' && hasVolumeUnit;
    fillFields(form, shouldClearLiters ? { unit: newUnit, litersPerUnit: '' } : { unit: newUnit });
  }

  function applyMultipack(liters: number, bottleCount: number): void {
    const quantity = form.getValues('quantity') || '1';
    fillFields(form, {
      quantity,
      unit: bottleCount === 1 ? 'bottles' : 'packs',
      litersPerUnit: formatter.formatInput(liters),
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
            label="Liters in each"
            keyboardType="decimal-pad"
          />
        )}
        {category === 'food' && (
          <FormTextField
            control={control}
            name="kcalPerUnit"
            label="Calories each"
            keyboardType="decimal-pad"
          />
        )}
      </FieldRow>
      {(category === 'water' || category === 'food') && (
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
