import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { isRunwayCategory } from '@/domain/runway';
import { findCatalogEntryByName } from '@/domain/supplies/catalogItems';
import { describeCatalogEntry } from '@/domain/supplies/catalogText';
import { findLabelMeasure } from '@/domain/supplies/labelAmounts';
import { measureMultipack, type Multipack } from '@/domain/supplies/multipack';
import { useFormatter } from '@/hooks/useFormatter';
import { formatContainerSize } from '@/validations/supplyEditor';

import { TextLink } from '../ui/TextLink';
import { Typography } from '../ui/Typography';
import { AmountRow } from './AmountRow';
import { CaloriesPerMeasureSheet } from './CaloriesPerMeasureSheet';
import { CaloriesSheet } from './CaloriesSheet';
import { MultipackSheet } from './MultipackSheet';
import { fillFields, type SupplyForm } from './supplyForm';
import { UnitSheet } from './UnitSheet';
import type { AmountControls } from './useAmountControls';

interface AmountFieldsProps {
  form: SupplyForm;
  amountControls: AmountControls;
  shouldFocus: boolean;
}

/** Quantity, unit, and the liters or calories in one unit. */
export function AmountFields({
  form,
  amountControls,
  shouldFocus,
}: AmountFieldsProps): ReactElement {
  const { control } = form;
  const formatter = useFormatter();
  const [name, category, unit, kcalPerUnit] = useWatch({
    control,
    name: ['name', 'category', 'unit', 'kcalPerUnit'],
  });
  const [openSheet, setOpenSheet] = useState<'unit' | 'water' | 'food' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const labelMeasure = findLabelMeasure(unit);
  const entry = category === 'food' ? findCatalogEntryByName(name) : undefined;
  const isTypicalValue =
    entry?.category === 'food' &&
    entry.unit === unit &&
    kcalPerUnit === formatter.formatInput(entry.kcalPerUnit);

  function applyMultipack(multipack: Multipack): void {
    const amount = measureMultipack(multipack, unit);
    amountControls.changeMeasure({ unit: amount.unit });
    amountControls.suggestQuantity(formatter.formatInput(amount.quantity), {
      canKeepEntered: amount.unit === unit,
    });
    fillFields(form, { litersPerUnit: formatContainerSize(amount.litersPerUnit, formatter) });
  }

  function applyCalories(kcal: number): void {
    fillFields(form, { kcalPerUnit: formatter.formatInput(kcal) });
  }

  return (
    <View>
      <AmountRow
        form={form}
        shouldFocus={shouldFocus}
        onChangeQuantity={amountControls.markQuantityEntered}
        onPressUnit={() => setOpenSheet('unit')}
      />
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

      {openSheet === 'unit' && (
        <UnitSheet
          unit={unit}
          onSelect={(newUnit) => amountControls.changeMeasure({ unit: newUnit })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'water' && <MultipackSheet onApply={applyMultipack} onClose={closeSheet} />}
      {openSheet === 'food' && labelMeasure && (
        <CaloriesPerMeasureSheet
          unit={unit}
          measure={labelMeasure}
          onApply={applyCalories}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'food' && !labelMeasure && (
        <CaloriesSheet unit={unit} onApply={applyCalories} onClose={closeSheet} />
      )}
    </View>
  );
}
