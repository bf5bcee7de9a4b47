import type { ReactElement } from 'react';

import { calculateKcalPerMeasure, type LabelMeasure } from '@/domain/supplies/labelAmounts';
import { useFormatter } from '@/hooks/useFormatter';
import type { LabelAmounts } from '@/validations/labelAmounts';

import { Typography } from '../ui/Typography';
import { LabelSheet } from './LabelSheet';

interface CaloriesPerMeasureSheetProps {
  unit: string;
  measure: LabelMeasure;
  onApply: (kcal: number) => void;
  onClose: () => void;
}

/** For food that is logged by weight or volume, where the package size is irrelevant. */
export function CaloriesPerMeasureSheet({
  unit,
  measure,
  onApply,
  onClose,
}: CaloriesPerMeasureSheetProps): ReactElement {
  const { formatNumber } = useFormatter();
  const calculateKcal = ({ rate, multiplier }: LabelAmounts<number>): number =>
    calculateKcalPerMeasure(rate, multiplier, measure);

  return (
    <LabelSheet
      labels={{ rate: 'Calories', multiplier: `Per (${measure.labelUnit})` }}
      initialMultiplier="100"
      describeResult={(amounts) => `${formatNumber(calculateKcal(amounts))} kcal per ${unit}`}
      onApply={(amounts) => onApply(calculateKcal(amounts))}
      onClose={onClose}
    >
      <Typography variant="caption">
        Use the kcal figure, not kJ. If it is per serving, enter the serving size in{' '}
        {measure.labelUnit}.
      </Typography>
    </LabelSheet>
  );
}
