import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { SOURCE_PRESETS } from '@/content/powerPresets';
import { calculatePowerHours } from '@/domain/power';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { useZodForm } from '@/hooks/useZodForm';
import { selectPowerLoads, selectPowerSources } from '@/redux/selectors/powerSelectors';
import { deletePowerSource, savePowerSource } from '@/redux/thunks/powerThunks';
import { showToast } from '@/services/toasts';
import type { SourcePreset } from '@/types/content';
import type { PowerSource } from '@/types/power';
import { createSourceFormSchema, toSourceFormValues } from '@/validations/power';

import { FormTextField } from '../form/FormTextField';
import { EditorSheet } from '../layout/EditorSheet';
import { CapacityFields } from './CapacityFields';
import { ChargeField } from './ChargeField';
import { PowerHoursPreview } from './PowerHoursPreview';
import { PresetChips } from './PresetChips';
import { USER_EDIT_OPTIONS } from './setValueOptions';

interface SourceEditorSheetProps {
  /** Absent when adding. */
  source?: PowerSource;
  onClose: () => void;
}

export function SourceEditorSheet({ source, onClose }: SourceEditorSheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const formatter = useFormatter();
  const loads = useStoreSelector(selectPowerLoads);
  const otherSources = useStoreSelector(selectPowerSources).filter(({ id }) => id !== source?.id);
  const schema = createSourceFormSchema(formatter.languageTag);
  const form = useZodForm(schema, toSourceFormValues(source, formatter));
  const values = useWatch({ control: form.control });
  const draft = schema.safeParse(values).data;

  function applyPreset({ name, capacityWh }: SourcePreset): void {
    form.setValue('name', name, USER_EDIT_OPTIONS);
    form.setValue('capacity.unit', 'Wh', USER_EDIT_OPTIONS);
    form.setValue('capacity.amount', formatter.formatInput(capacityWh), USER_EDIT_OPTIONS);
  }

  const saveSource = form.handleSubmit(async (fields) => {
    await dispatch(savePowerSource({ ...source, ...fields }));
    showToast('Saved');
    onClose();
  });

  async function deleteSource(id: number): Promise<void> {
    await dispatch(deletePowerSource(id));
    showToast('Battery deleted');
    onClose();
  }

  return (
    <EditorSheet
      title={source ? 'Edit battery' : 'Add a battery'}
      isDirty={form.formState.isDirty}
      onSave={saveSource}
      onClose={onClose}
      summary={
        draft && <PowerHoursPreview hours={calculatePowerHours([...otherSources, draft], loads)} />
      }
      deletion={
        source && {
          label: 'Delete battery',
          title: 'Delete this battery?',
          message: `“${source.name}” will no longer count toward your backup power.`,
          onDelete: () => deleteSource(source.id),
        }
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('capacity.amount')}
      />
      {!source && (
        <PresetChips
          presets={SOURCE_PRESETS}
          typedName={values.name ?? ''}
          collapsedCount={4}
          onSelect={applyPreset}
        />
      )}
      <CapacityFields form={form} />
      <ChargeField
        control={form.control}
        name="chargePct"
        onChoose={(text) => form.setValue('chargePct', text, USER_EDIT_OPTIONS)}
      />
    </EditorSheet>
  );
}
