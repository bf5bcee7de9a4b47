import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useThunkRunner } from '@/hooks/useThunkRunner';
import { reorderBagItems } from '@/redux/thunks/bagThunks';
import { spacing } from '@/theme';
import type { BagItem } from '@/types/bags';

import { Typography } from '../ui/Typography';
import { BagItemMenuSheet } from './BagItemMenuSheet';
import { BagItemRow } from './BagItemRow';
import { PackingSummaryCard } from './PackingSummaryCard';
import { ReorderableCardList } from './ReorderableCardList';

interface BagChecklistProps {
  bagId: number;
  itemIds: number[];
  onEditItem: (item: BagItem) => void;
}

export function BagChecklist({ bagId, itemIds, onEditItem }: BagChecklistProps): ReactElement {
  const runThunk = useThunkRunner();
  const [menuItem, setMenuItem] = useState<BagItem | null>(null);

  return (
    <>
      <ReorderableCardList
        ids={itemIds}
        renderRow={(itemId) => <BagItemRow itemId={itemId} onOpenMenu={setMenuItem} />}
        onReorder={(orderedIds) => runThunk(reorderBagItems(orderedIds))}
        header={<PackingSummaryCard bagId={bagId} />}
        footer={
          itemIds.length > 1 ? (
            <Typography variant="caption" isCentered style={styles.hint}>
              Touch and hold an item to move it.
            </Typography>
          ) : undefined
        }
      />
      {menuItem && (
        <BagItemMenuSheet
          item={menuItem}
          isFirst={menuItem.id === itemIds[0]}
          isLast={menuItem.id === itemIds.at(-1)}
          onEdit={() => onEditItem(menuItem)}
          onClose={() => setMenuItem(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.md },
});
