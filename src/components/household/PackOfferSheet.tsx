import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useStoreDispatch } from '@/hooks/useStore';
import { applyPackItems } from '@/redux/thunks/householdThunks';
import { showToast } from '@/services/toasts';
import type { SupplyFields } from '@/types/supplies';

import { EditorSheet } from '../layout/EditorSheet';
import { Typography } from '../ui/Typography';
import { PackItemList } from './PackItemList';

interface PackOfferSheetProps {
  title: string;
  items: readonly SupplyFields[];
  onClose: () => void;
}

export function PackOfferSheet({ title, items, onClose }: PackOfferSheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const formatter = useFormatter();
  const targetCount = formatter.formatCount(items.length, 'target');

  async function addTargets(): Promise<void> {
    await dispatch(applyPackItems(items));
    showToast(`Added ${targetCount}`);
    onClose();
  }

  return (
    <EditorSheet
      title={title}
      isCompact
      saveLabel={`Add ${targetCount}`}
      onSave={addTargets}
      onClose={onClose}
    >
      <Typography isSecondary>
        These join your supplies as targets. What you have already logged stays.
      </Typography>
      <PackItemList items={items} formatter={formatter} />
    </EditorSheet>
  );
}
