import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { CATEGORY_LABELS } from '@/content/categories';
import { getDefaultUnit } from '@/domain/supplies/editedFields';
import { useFormatter } from '@/hooks/useFormatter';
import { SUPPLY_CATEGORIES, type SupplyCategory } from '@/types/supplies';

import { ChoiceChips } from '../form/ChoiceChips';
import { CATEGORY_APPEARANCE } from '../supplies/categoryAppearance';
import type { SupplyForm } from './supplyForm';
import type { AmountControls } from './useAmountControls';

const CHOICES = SUPPLY_CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
  icon: CATEGORY_APPEARANCE[value].icon,
}));

interface CategoryFieldProps {
  form: SupplyForm;
  amountControls: AmountControls;
}

export function CategoryField({ form, amountControls }: CategoryFieldProps): ReactElement {
  const { unitSystem } = useFormatter();
  const category = useWatch({ control: form.control, name: 'category' });

  function changeCategory(newCategory: SupplyCategory): void {
    const { unit, quantity } = form.getValues();
    // Once there is a quantity, another unit would change what it means.
    const shouldFollowCategory = quantity === '' && unit === getDefaultUnit(category, unitSystem);
    amountControls.changeMeasure({
      category: newCategory,
      unit: shouldFollowCategory ? getDefaultUnit(newCategory, unitSystem) : unit,
    });
  }

  return (
    <ChoiceChips label="Category" choices={CHOICES} value={category} onChange={changeCategory} />
  );
}
