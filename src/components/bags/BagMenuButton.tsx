import { useState, type ReactElement } from 'react';

import { useConfirm } from '@/hooks/useConfirm';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { useThunkRunner } from '@/hooks/useThunkRunner';
import { selectBagItems } from '@/redux/selectors/bagSelectors';
import { deleteBag, renameBag, updateBagItems } from '@/redux/thunks/bagThunks';
import { showToast } from '@/services/toasts';
import type { GoBag } from '@/types/bags';

import { MenuSheet } from '../layout/MenuSheet';
import { IconButton } from '../ui/IconButton';
import { BagNameSheet } from './BagNameSheet';

export function BagMenuButton({ bag }: { bag: GoBag }): ReactElement {
  const dispatch = useStoreDispatch();
  const runThunk = useThunkRunner();
  const requestConfirmation = useConfirm();
  const { formatCount } = useFormatter();
  const items = useStoreSelector((state) => selectBagItems(state, bag.id));
  const packedIds = items.filter((item) => item.packed).map((item) => item.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function saveName(name: string): Promise<void> {
    await dispatch(renameBag(bag.id, name));
    showToast('Saved');
    closeSheet();
  }

  async function unpackAll(): Promise<void> {
    if (await runThunk(updateBagItems(packedIds, { packed: false }))) {
      showToast('Ready for a recheck', {
        label: 'Undo',
        onPress: () => runThunk(updateBagItems(packedIds, { packed: true })),
      });
    }
  }

  async function confirmDeletion(): Promise<void> {
    const itemsText = items.length > 0 ? ` and its ${formatCount(items.length, 'item')}` : '';
    const isConfirmed = await requestConfirmation({
      title: 'Delete this bag?',
      message: `“${bag.name}”${itemsText} will be deleted.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await runThunk(deleteBag(bag.id), 'Bag deleted');
  }

  return (
    <>
      <IconButton icon="more" label="Bag options" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet
          title={bag.name}
          onClose={closeSheet}
          actions={[
            { label: 'Rename', icon: 'edit', onPress: () => setOpenSheet('rename') },
            {
              label: 'Unpack all',
              description: 'Clear the check marks to go through the bag again.',
              icon: 'refresh',
              isHidden: packedIds.length === 0,
              onPress: unpackAll,
            },
            { label: 'Delete bag', icon: 'delete', isDestructive: true, onPress: confirmDeletion },
          ]}
        />
      )}
      {openSheet === 'rename' && (
        <BagNameSheet
          title="Rename bag"
          initialName={bag.name}
          onSave={saveName}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
