import type { ReactElement } from 'react';
import { z } from 'zod';

import { COUNT_UNITS, VOLUME_UNITS, WEIGHT_UNITS } from '@/content/units';
import { findKnownUnit, normalizeUnit } from '@/domain/units';
import { useZodForm } from '@/hooks/useZodForm';
import { shortTextSchema } from '@/validations/fields';

import { ChoiceChips } from '../form/ChoiceChips';
import { FormTextField } from '../form/FormTextField';
import { EditorSheet } from '../layout/EditorSheet';

const UNIT_GROUPS = Object.entries({
  Volume: VOLUME_UNITS,
  Weight: WEIGHT_UNITS,
  Count: COUNT_UNITS,
}).map(([label, units]) => ({
  label,
  choices: Object.keys(units).map((value) => ({ value, label: value })),
}));

const customUnitSchema = z.object({ customUnit: shortTextSchema });

interface UnitSheetProps {
  unit: string;
  onSelect: (unit: string) => void;
  onClose: () => void;
}

export function UnitSheet({ unit, onSelect, onClose }: UnitSheetProps): ReactElement {
  const form = useZodForm(customUnitSchema, { customUnit: findKnownUnit(unit) ? '' : unit });

  function selectUnit(newUnit: string): void {
    onSelect(newUnit);
    onClose();
  }

  return (
    <EditorSheet
      title="Unit"
      saveLabel="Done"
      isDirty={form.formState.isDirty}
      onClose={onClose}
      onSave={form.handleSubmit(({ customUnit }) => selectUnit(normalizeUnit(customUnit) || unit))}
    >
      {UNIT_GROUPS.map((group) => (
        <ChoiceChips key={group.label} {...group} value={unit} onChange={selectUnit} />
      ))}
      <FormTextField
        control={form.control}
        name="customUnit"
        label="Your own unit"
        placeholder="sachets"
        autoCapitalize="none"
      />
    </EditorSheet>
  );
}
