import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useStoreDispatch } from '@/hooks/useStore';
import { useZodForm } from '@/hooks/useZodForm';
import { setSourceCharge } from '@/redux/thunks/powerThunks';
import { showToast } from '@/services/toasts';
import type { PowerSource } from '@/types/power';
import { createChargeFormSchema } from '@/validations/power';

import { EditorSheet } from '../layout/EditorSheet';
import { ChargeField } from './ChargeField';
import { USER_EDIT_OPTIONS } from './setValueOptions';

interface ChargeSheetProps {
  source: PowerSource;
  onClose: () => void;
}

export function ChargeSheet({ source, onClose }: ChargeSheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const { languageTag, formatInput } = useFormatter();
  const form = useZodForm(createChargeFormSchema(languageTag), {
    chargePct: formatInput(source.chargePct),
  });

  const saveCharge = form.handleSubmit(async ({ chargePct }) => {
    await dispatch(setSourceCharge(source.id, chargePct));
    showToast('Saved');
    onClose();
  });

  return (
    <EditorSheet
      title={source.name}
      isCompact
      isDirty={form.formState.isDirty}
      onSave={saveCharge}
      onClose={onClose}
    >
      <ChargeField
        control={form.control}
        name="chargePct"
        onChoose={(text) => form.setValue('chargePct', text, USER_EDIT_OPTIONS)}
      />
    </EditorSheet>
  );
}
