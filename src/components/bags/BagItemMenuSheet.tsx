import type { ReactElement } from 'react';

import { useThunkRunner } from '@/hooks/useThunkRunner';
import { deleteBagItem, moveBagItem, restoreBagItem } from '@/redux/thunks/bagThunks';
import { showToast } from '@/services/toasts';
import type { BagItem } from '@/types/bags';

import { MenuSheet } from '../layout/MenuSheet';

interface BagItemMenuSheetProps {
  item: BagItem;
  isFirst: boolean;
  isLast: boolean;
  onEdit: () => void;
  onClose: () => void;
}

export function BagItemMenuSheet({
  item,
  isFirst,
  isLast,
  onEdit,
  onClose,
}: BagItemMenuSheetProps): ReactElement {
  const runThunk = useThunkRunner();

  async function deleteItem(): Promise<void> {
    if (await runThunk(deleteBagItem(item.id))) {
      showToast('Item deleted', { label: 'Undo', onPress: () => runThunk(restoreBagItem(item)) });
    }
  }

  return (
    <MenuSheet
      title={item.name}
      onClose={onClose}
      actions={[
        { label: 'Edit', icon: 'edit', onPress: onEdit },
        {
          label: 'Move up',
          icon: 'arrowUp',
          isHidden: isFirst,
          onPress: () => runThunk(moveBagItem(item, 'up')),
        },
        {
          label: 'Move down',
          icon: 'arrowDown',
          isHidden: isLast,
          onPress: () => runThunk(moveBagItem(item, 'down')),
        },
        { label: 'Delete', icon: 'delete', isDestructive: true, onPress: deleteItem },
      ]}
    />
  );
}
