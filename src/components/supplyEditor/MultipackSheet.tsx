import { useState, type ReactElement } from 'react';

import { VOLUME_UNITS } from '@/content/units';
import {
  calculateMultipackLiters,
  createMultipack,
  type Multipack,
} from '@/domain/supplies/multipack';
import { useFormatter } from '@/hooks/useFormatter';

import { ChoiceChips } from '../form/ChoiceChips';
import { LabelSheet } from './LabelSheet';

type VolumeUnit = keyof typeof VOLUME_UNITS;

const UNIT_CHOICES = (Object.keys(VOLUME_UNITS) as VolumeUnit[]).map((value) => ({
  value,
  label: value,
}));

interface MultipackSheetProps {
  onApply: (multipack: Multipack) => void;
  onClose: () => void;
}

export function MultipackSheet({ onApply, onClose }: MultipackSheetProps): ReactElement {
  const formatter = useFormatter();
  const [sizeUnit, setSizeUnit] = useState<VolumeUnit>(
    formatter.unitSystem === 'us' ? 'fl oz' : 'mL',
  );

  return (
    <LabelSheet
      labels={{ rate: `Each bottle (${sizeUnit})`, multiplier: 'Bottles in the pack' }}
      describeResult={({ rate, multiplier }) =>
        `${formatter.formatVolume(calculateMultipackLiters(createMultipack(multiplier, rate, sizeUnit)))} in the pack`
      }
      onApply={({ rate, multiplier }) => onApply(createMultipack(multiplier, rate, sizeUnit))}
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
