import { useState, type ReactElement } from 'react';

import { VOLUME_UNITS } from '@/content/units';
import { calculateMultipackLiters } from '@/domain/supplies/labelAmounts';
import { useFormatter } from '@/hooks/useFormatter';

import { ChoiceChips } from '../form/ChoiceChips';
import { LabelSheet } from './LabelSheet';

type VolumeUnit = keyof typeof VOLUME_UNITS;

const UNIT_CHOICES = (Object.keys(VOLUME_UNITS) as VolumeUnit[]).map((value) => ({
  value,
  label: value,
}));

interface MultipackSheetProps {
  onApply: (liters: number, bottleCount: number) => void;
  onClose: () => void;
}

export function MultipackSheet({ onApply, onClose }: MultipackSheetProps): ReactElement {
  const formatter = useFormatter();
  const [sizeUnit, setSizeUnit] = useState<VolumeUnit>(
    formatter.unitSystem === 'us' ? 'fl oz' : 'mL',
  );

  return (
    <LabelSheet
      labels={{ first: 'Bottles in the pack', second: `Each bottle (${sizeUnit})` }}
      describeResult={({ first, second }) =>
        `${formatter.formatQuantity(calculateMultipackLiters(first, second, sizeUnit), 'L')} in each pack`
      }
      onApply={({ first, second }) =>
        onApply(calculateMultipackLiters(first, second, sizeUnit), first)
      }
      onClose={onClose}
    >
      <ChoiceChips
        label="Bottle size is in"
        choices={UNIT_CHOICES}
        value={sizeUnit}
        onChange={setSizeUnit}
      />
    </LabelSheet>
  );
}
