import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { BagItem } from '@/types/bags';

import { screenStyles } from '../layout/ScreenFrame';
import { CardListCell } from '../ui/CardListCell';
import { BagItemMenuSheet } from './BagItemMenuSheet';
import { BagItemRow } from './BagItemRow';
import { PackingSummaryCard } from './PackingSummaryCard';

/** Enough rows to fill the tallest phone in the first frame. */
const INITIAL_ROW_COUNT = 24;

interface BagChecklistProps {
  bagId: number;
  itemIds: number[];
  onEditItem: (item: BagItem) => void;
}

export function BagChecklist({ bagId, itemIds, onEditItem }: BagChecklistProps): ReactElement {
  const [menuItem, setMenuItem] = useState<BagItem | null>(null);

  return (
    <>
      <FlatList
        data={itemIds}
        keyExtractor={(id) => String(id)}
        renderItem={({ item: itemId, index }) => (
          <CardListCell isFirst={index === 0} isLast={index === itemIds.length - 1}>
            <BagItemRow itemId={itemId} onOpenMenu={setMenuItem} />
          </CardListCell>
        )}
        initialNumToRender={INITIAL_ROW_COUNT}
        ListHeaderComponent={<PackingSummaryCard bagId={bagId} />}
        contentContainerStyle={screenStyles.listContent}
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
