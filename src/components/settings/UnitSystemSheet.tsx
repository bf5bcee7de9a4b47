import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStoreSelector } from '@/hooks/useStore';
import { useThunkRunner } from '@/hooks/useThunkRunner';
import { selectUnitSystem } from '@/redux/selectors/recordSelectors';
import { updatePreferences } from '@/redux/thunks/preferenceThunks';
import { UNIT_SYSTEMS, type UnitSystem } from '@/types/preferences';

import { RadioRow } from '../form/RadioRow';
import { Sheet } from '../layout/Sheet';

export const UNIT_SYSTEM_LABELS: Record<UnitSystem, { title: string; subtitle: string }> = {
  metric: { title: 'Metric', subtitle: 'Liters, kilograms and grams' },
  us: { title: 'US units', subtitle: 'Gallons, pounds and ounces' },
};

export function UnitSystemSheet({ onClose }: { onClose: () => void }): ReactElement {
  const runThunk = useThunkRunner();
  const currentUnitSystem = useStoreSelector(selectUnitSystem);

  async function saveUnitSystem(unitSystem: UnitSystem): Promise<void> {
    if (await runThunk(updatePreferences({ unitSystem }), 'Saved')) onClose();
  }

  return (
    <Sheet title="Units" isCompact onClose={onClose}>
      <View role="radiogroup" aria-label="Units">
        {UNIT_SYSTEMS.map((unitSystem) => (
          <RadioRow
            key={unitSystem}
            {...UNIT_SYSTEM_LABELS[unitSystem]}
            isSelected={unitSystem === currentUnitSystem}
            onSelect={() => saveUnitSystem(unitSystem)}
          />
        ))}
      </View>
    </Sheet>
  );
}
