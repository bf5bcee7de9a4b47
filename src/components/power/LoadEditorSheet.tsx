import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { calculatePowerHours } from '@/domain/power';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { useZodForm } from '@/hooks/useZodForm';
import { selectPowerLoads, selectPowerSources } from '@/redux/selectors/powerSelectors';
import { deletePowerLoad, savePowerLoad } from '@/redux/thunks/powerThunks';
import { showToast } from '@/services/toasts';
import type { PowerLoad } from '@/types/power';
import { createLoadFormSchema, toLoadFormValues } from '@/validations/power';

import { EditorSheet } from '../layout/EditorSheet';
import { LoadFields } from './LoadFields';
import { PowerHoursPreview } from './PowerHoursPreview';

interface LoadEditorSheetProps {
  /** Absent when adding. */
  load?: PowerLoad;
  onClose: () => void;
}

export function LoadEditorSheet({ load, onClose }: LoadEditorSheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const formatter = useFormatter();
  const sources = useStoreSelector(selectPowerSources);
  const otherLoads = useStoreSelector(selectPowerLoads).filter(({ id }) => id !== load?.id);
  const schema = createLoadFormSchema(formatter.languageTag);
  const form = useZodForm(schema, toLoadFormValues(load, formatter));
  const draft = schema.safeParse(useWatch({ control: form.control })).data;

  const saveLoad = form.handleSubmit(async (fields) => {
    await dispatch(savePowerLoad({ ...load, ...fields }));
    showToast('Saved');
    onClose();
  });

  async function deleteLoad(id: number): Promise<void> {
    await dispatch(deletePowerLoad(id));
    showToast('Load deleted');
    onClose();
  }

  return (
    <EditorSheet
      title={load ? 'Edit load' : 'Add a load'}
      isDirty={form.formState.isDirty}
      onSave={saveLoad}
      onClose={onClose}
      summary={
        draft && <PowerHoursPreview hours={calculatePowerHours(sources, [...otherLoads, draft])} />
      }
      deletion={
        load && {
          label: 'Delete load',
          title: 'Delete this load?',
          message: `“${load.name}” will be removed from what you need to run.`,
          onDelete: () => deleteLoad(load.id),
        }
      }
    >
      <LoadFields form={form} hasPresets={!load} />
    </EditorSheet>
  );
}
