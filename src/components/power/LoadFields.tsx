import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { LOAD_PRESETS } from '@/content/powerPresets';
import { useFormatter } from '@/hooks/useFormatter';
import type { LoadPreset } from '@/types/content';
import type { LoadFormValues, PowerLoadFields } from '@/validations/power';

import { FieldRow } from '../form/FieldRow';
import { FormTextField } from '../form/FormTextField';
import { SwitchRow } from '../form/SwitchRow';
import { Notice } from '../ui/Notice';
import { Typography } from '../ui/Typography';
import { getLoadIcon, isMedicalLoad } from './loadAppearance';
import { PresetChips } from './PresetChips';
import { USER_EDIT_OPTIONS } from './setValueOptions';

interface LoadFieldsProps {
  form: UseFormReturn<LoadFormValues, unknown, PowerLoadFields>;
  hasPresets: boolean;
}

export function LoadFields({ form, hasPresets }: LoadFieldsProps): ReactElement {
  const { formatInput } = useFormatter();
  const { control } = form;
  const [name, isEssential] = useWatch({ control, name: ['name', 'essential'] });

  function applyPreset(preset: LoadPreset): void {
    form.setValue('name', preset.name, USER_EDIT_OPTIONS);
    form.setValue('watts', formatInput(preset.watts), USER_EDIT_OPTIONS);
    form.setValue('hoursPerDay', formatInput(preset.hoursPerDay), USER_EDIT_OPTIONS);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('watts')}
      />
      {hasPresets && (
        <PresetChips
          presets={LOAD_PRESETS}
          typedName={name}
          collapsedCount={6}
          getIcon={getLoadIcon}
          onSelect={applyPreset}
        />
      )}
      <FieldRow>
        <FormTextField
          control={control}
          name="watts"
          label="Watts"
          suffix="W"
          keyboardType="decimal-pad"
        />
        <FormTextField
          control={control}
          name="hoursPerDay"
          label="Hours a day"
          suffix="h"
          keyboardType="decimal-pad"
        />
      </FieldRow>
      {isMedicalLoad(name) ? (
        <Notice
          icon="medical"
          tint="amber"
          title="Check the label on your device"
          message="Medical devices vary a lot. Use the watts printed on yours, and ask your supplier about backup power."
        />
      ) : (
        <Typography variant="caption">
          The watts are on the label or the plug. A fridge runs about 8 hours a day, as it switches
          itself on and off.
        </Typography>
      )}
      <SwitchRow
        title="Essential"
        subtitle="Only essentials count toward your hours."
        isOn={isEssential}
        onChange={(isOn) => form.setValue('essential', isOn, USER_EDIT_OPTIONS)}
      />
    </>
  );
}
