import type { ReactElement } from 'react';

import { addCalendarMonths } from '@/domain/calendar';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { useUndoToast } from '@/hooks/useUndoToast';
import { useZodForm } from '@/hooks/useZodForm';
import { selectToday } from '@/redux/selectors/recordSelectors';
import { replaceBatches } from '@/redux/thunks/supplyThunks';
import type { SupplyItem } from '@/types/supplies';
import { createReplacementFormSchema } from '@/validations/shopping';

import { FormTextField } from '../form/FormTextField';
import { EditorSheet } from '../layout/EditorSheet';
import { Typography } from '../ui/Typography';

const DEFAULT_SHELF_LIFE_MONTHS = 12;

interface ReplacementSheetProps {
  batch: SupplyItem;
  onClose: () => void;
}

/** Asks for the expiry date of the stock that replaces `batch`. */
export function ReplacementSheet({ batch, onClose }: ReplacementSheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const showUndoToast = useUndoToast();
  const formatter = useFormatter();
  const today = useStoreSelector(selectToday);
  const form = useZodForm(createReplacementFormSchema(formatter.languageTag, today), {
    expiresOn: formatter.formatDate(addCalendarMonths(today, DEFAULT_SHELF_LIFE_MONTHS)),
  });

  return (
    <EditorSheet
      title={`Replace ${batch.name}`}
      isCompact
      isDirty={form.formState.isDirty}
      onClose={onClose}
      onSave={form.handleSubmit(async ({ expiresOn }) => {
        showUndoToast('Replaced', await dispatch(replaceBatches([batch.id], expiresOn)));
        onClose();
      })}
    >
      <Typography isSecondary>
        {formatter.formatQuantity(batch.quantity, batch.unit)}, swapped for fresh stock.
      </Typography>
      <FormTextField control={form.control} name="expiresOn" label="New expiry date" />
    </EditorSheet>
  );
}
