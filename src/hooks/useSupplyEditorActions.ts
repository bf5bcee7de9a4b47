import { resolveEditedFields } from '@/domain/supplies/editedFields';
import { findJoinedLine } from '@/domain/supplies/lines';
import type { BatchDraft } from '@/domain/supplies/supplyChanges';
import { selectSupplyItems } from '@/redux/selectors/supplySelectors';
import { addSupplies, deleteSupplies, editSupply } from '@/redux/thunks/supplyThunks';
import { showToast } from '@/services/toasts';
import type { SupplyInput } from '@/types/supplies';

import { useConfirm } from './useConfirm';
import { useStoreDispatch, useStoreSelector } from './useStore';

interface SupplyEditorActions {
  saveSupply: (input: SupplyInput) => Promise<void>;
  deleteBatch: (id: number) => Promise<void>;
}

/** The writes of the supply editor. Each calls `onDone` after its commit and rejects on failure. */
export function useSupplyEditorActions(
  subject: BatchDraft,
  onDone: () => void,
): SupplyEditorActions {
  const dispatch = useStoreDispatch();
  const requestConfirmation = useConfirm();
  const supplies = useStoreSelector(selectSupplyItems);

  /** An edit that joins another line also changes that line, so it asks first. */
  async function confirmLineMerge(input: SupplyInput): Promise<boolean> {
    const joinedLine = findJoinedLine(supplies, subject, input);
    if (!joinedLine) return true;
    return requestConfirmation({
      title: `Combine with “${joinedLine.head.name}”?`,
      message:
        'They become batches of one supply. A target or daily use entered here will apply to all of it.',
      confirmLabel: 'Combine',
    });
  }

  return {
    async saveSupply(input) {
      const fields = resolveEditedFields(input, subject);
      if (subject.id === undefined) await dispatch(addSupplies([fields]));
      else if (await confirmLineMerge(input)) await dispatch(editSupply(subject.id, fields));
      else return;
      showToast('Saved');
      onDone();
    },

    async deleteBatch(id) {
      await dispatch(deleteSupplies([id]));
      showToast('Supply deleted');
      onDone();
    },
  };
}
