import { useRef } from 'react';

import { canKeepFactors } from '@/domain/units';
import type { SupplyFormValues } from '@/validations/supply';

import { fillFields, type SupplyForm } from './supplyForm';

type Factors = Pick<SupplyFormValues, 'litersPerUnit' | 'kcalPerUnit'>;
type Measure = Pick<SupplyFormValues, 'category' | 'unit'>;

export interface AmountControls {
  /** Clears the factors that no longer hold. Changing back restores them. */
  changeMeasure: (change: Partial<Measure>) => void;
  /** Fills in `quantity`, unless the user entered one and `canKeepEntered` is true. */
  suggestQuantity: (quantity: string, options: { canKeepEntered: boolean }) => void;
  markQuantityEntered: () => void;
}

function getMeasureKey({ name, category, unit }: SupplyFormValues): string {
  return JSON.stringify([name, category, unit]);
}

/** The factors of `current` that still hold for `next`. */
function carryFactors(current: SupplyFormValues, next: Measure): Factors {
  if (!canKeepFactors(current.unit, next.unit)) return { litersPerUnit: '', kcalPerUnit: '' };

  // The other category's factor would move into the collapsed fields and count unseen.
  const newCategory = next.category === current.category ? null : next.category;
  return {
    litersPerUnit: newCategory === 'food' ? '' : current.litersPerUnit,
    kcalPerUnit: newCategory === 'water' ? '' : current.kcalPerUnit,
  };
}

/** Keeps quantity, unit and factors consistent when one control changes another's field. */
export function useAmountControls(form: SupplyForm, isStoredBatch: boolean): AmountControls {
  const factorsByMeasure = useRef(new Map<string, Factors>());
  const isQuantityEntered = useRef(isStoredBatch);

  return {
    changeMeasure(change) {
      const current = { ...form.getValues() };
      const next = { ...current, ...change };
      factorsByMeasure.current.set(getMeasureKey(current), current);

      const carried = carryFactors(current, next);
      const previous = factorsByMeasure.current.get(getMeasureKey(next));
      fillFields(form, {
        ...change,
        litersPerUnit: carried.litersPerUnit || (previous?.litersPerUnit ?? ''),
        kcalPerUnit: carried.kcalPerUnit || (previous?.kcalPerUnit ?? ''),
      });
    },

    suggestQuantity(quantity, { canKeepEntered }) {
      if (canKeepEntered && isQuantityEntered.current && form.getValues('quantity') !== '') return;
      isQuantityEntered.current = false;
      fillFields(form, { quantity });
    },

    markQuantityEntered() {
      isQuantityEntered.current = true;
    },
  };
}
