import { startTransition, useOptimistic, type ReactElement } from 'react';
import ReorderableList, {
  reorderItems,
  useReorderableDrag,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

import { useServices } from '@/hooks/useServices';

import { screenStyles } from '../layout/ScreenFrame';
import { CardListCell } from '../ui/CardListCell';

/** Enough rows to fill the tallest phone in the first frame. */
const INITIAL_ROW_COUNT = 24;

interface ReorderableCardListProps {
  ids: number[];
  renderRow: (id: number) => ReactElement;
  /** The new order shows until the promise settles; `ids` applies again after that. */
  onReorder: (orderedIds: number[]) => Promise<unknown>;
  header?: ReactElement;
  footer?: ReactElement;
}

/** Returns the function that a row of `ReorderableCardList` calls on a long press. */
export function useStartDrag(): () => void {
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();

  return () => {
    haptics.playSelection();
    startDrag();
  };
}

/** A screen-filling card list whose rows can be dragged into another order. */
export function ReorderableCardList({
  ids,
  renderRow,
  onReorder,
  header,
  footer,
}: ReorderableCardListProps): ReactElement {
  // The library resets its row offsets on drop, so the order must change before the write commits.
  const [visibleIds, setVisibleIds] = useOptimistic(ids);

  function applyReorder({ from, to }: ReorderableListReorderEvent): void {
    const orderedIds = reorderItems(visibleIds, from, to);
    startTransition(async () => {
      setVisibleIds(orderedIds);
      await onReorder(orderedIds);
    });
  }

  return (
    <ReorderableList
      data={visibleIds}
      keyExtractor={(id) => String(id)}
      renderItem={({ item: id, index }) => (
        <CardListCell isFirst={index === 0} isLast={index === visibleIds.length - 1}>
          {renderRow(id)}
        </CardListCell>
      )}
      onReorder={applyReorder}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={screenStyles.listContent}
    />
  );
}
