import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { CATEGORY_LABELS } from '@/content/categories';
import { getDefaultUnit } from '@/domain/supplies/editedFields';
import { useFormatter } from '@/hooks/useFormatter';
import { SUPPLY_CATEGORIES, type SupplyCategory } from '@/types/supplies';

import { ChoiceChips } from '../form/ChoiceChips';
import { CATEGORY_APPEARANCE } from '../supplies/categoryAppearance';
import { fillFields, type SupplyForm } from './supplyForm';

const CHOICES = SUPPLY_CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
  icon: CATEGORY_APPEARANCE[value].icon,
}));

export function CategoryField({ form }: { form: SupplyForm }): ReactElement {
  const { unitSystem } = useFormatter();
  const category = useWatch({ control: form.control, name: 'category' });

  function changeCategory(newCategory: SupplyCategory): void {
    const { unit, quantity } = form.getValues();
    // Once there is a quantity, another unit would change what it means.
    const shouldFollowCategory = quantity === '' && unit === getDefaultUnit(category, unitSystem);
    fillFields(form, {
      category: newCategory,
      unit: shouldFollowCategory ? getDefaultUnit(newCategory, unitSystem) : unit,
    });
    // The other factor moves into the collapsed fields, where it would count unseen.
    if (newCategory === 'water' && category !== 'water') fillFields(form, { kcalPerUnit: '' });
    if (newCategory === 'food' && category !== 'food') fillFields(form, { litersPerUnit: '' });
  }

  return (
    <ChoiceChips label="Category" choices={CHOICES} value={category} onChange={changeCategory} />
  );
}
