import { useState, type ReactElement } from 'react';

import { WEIGHT_UNITS } from '@/content/units';
import { inflectUnit } from '@/domain/formatter';
import { calculateKcalByServings, calculateKcalByWeight } from '@/domain/supplies/labelAmounts';
import { useFormatter } from '@/hooks/useFormatter';
import type { LabelAmounts } from '@/validations/labelAmounts';

import { ChoiceChips } from '../form/ChoiceChips';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Typography } from '../ui/Typography';
import { LabelSheet } from './LabelSheet';

type WeightUnit = keyof typeof WEIGHT_UNITS;

const UNIT_CHOICES = (Object.keys(WEIGHT_UNITS) as WeightUnit[]).map((value) => ({
  value,
  label: value,
}));
const BASES = [
  { value: 'weight', label: 'Per 100 g' },
  { value: 'servings', label: 'Per serving' },
] as const;

interface CaloriesSheetProps {
  /** The supply's count unit, for one of which the calories are calculated. */
  unit: string;
  onApply: (kcal: number) => void;
  onClose: () => void;
}

export function CaloriesSheet({ unit, onApply, onClose }: CaloriesSheetProps): ReactElement {
  const formatter = useFormatter();
  const isUs = formatter.unitSystem === 'us';
  const [basis, setBasis] = useState<'weight' | 'servings'>(isUs ? 'servings' : 'weight');
  const [weightUnit, setWeightUnit] = useState<WeightUnit>(isUs ? 'oz' : 'g');
  const singularUnit = inflectUnit(unit, 1);

  function calculateKcal({ rate, multiplier }: LabelAmounts<number>): number {
    return basis === 'weight'
      ? calculateKcalByWeight(rate, multiplier, weightUnit)
      : calculateKcalByServings(rate, multiplier);
  }

  return (
    <LabelSheet
      header={<SegmentedControl segments={BASES} value={basis} onChange={setBasis} />}
      labels={
        basis === 'weight'
          ? { rate: 'Calories per 100 g', multiplier: `Weight (${weightUnit})` }
          : { rate: 'Calories per serving', multiplier: 'Servings in each' }
      }
      describeResult={(amounts) =>
        `${formatter.formatNumber(calculateKcal(amounts))} kcal in each ${singularUnit}`
      }
      onApply={(amounts) => onApply(calculateKcal(amounts))}
      onClose={onClose}
    >
      {basis === 'weight' && (
        <>
          <ChoiceChips
            label="Weight is in"
            choices={UNIT_CHOICES}
            value={weightUnit}
            onChange={setWeightUnit}
          />
          <Typography variant="caption">
            Use the kcal figure, not kJ. If it is for drained food, use the drained weight.
          </Typography>
        </>
      )}
    </LabelSheet>
  );
}
