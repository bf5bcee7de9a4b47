import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { BagChecklist } from '@/components/bags/BagChecklist';
import { BagItemEditorSheet } from '@/components/bags/BagItemEditorSheet';
import { BagMenuButton } from '@/components/bags/BagMenuButton';
import { EmptyPanel } from '@/components/common/EmptyPanel';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Button } from '@/components/ui/Button';
import { useGoBackWhenDeleted } from '@/hooks/useGoBackWhenDeleted';
import { useStoreSelector } from '@/hooks/useStore';
import { selectBagItemIds, selectGoBag } from '@/redux/selectors/bagSelectors';
import type { BagItem } from '@/types/bags';
import type { RouteParamList } from '@/types/navigation';

export function BagDetailScreen(): ReactElement | null {
  const { bagId } = useRoute<RouteProp<RouteParamList, 'BagDetail'>>().params;
  const bag = useStoreSelector((state) => selectGoBag(state, bagId));
  // Comparing the ids keeps the list from rendering when only an item's fields change.
  const itemIds = useStoreSelector((state) => selectBagItemIds(state, bagId), shallowEqual);
  const [editor, setEditor] = useState<{ item?: BagItem } | null>(null);
  const addItem = (): void => setEditor({});
  const hasItems = itemIds.length > 0;

  useGoBackWhenDeleted(bag);

  if (!bag) return null;

  return (
    <>
      <DetailScreen
        title={bag.name}
        action={<BagMenuButton bag={bag} />}
        isScrollable={!hasItems}
        footer={
          hasItems && <Button label="Add item" icon="add" variant="outline" onPress={addItem} />
        }
      >
        {hasItems ? (
          <BagChecklist
            bagId={bagId}
            itemIds={itemIds}
            onEditItem={(item) => setEditor({ item })}
          />
        ) : (
          <EmptyPanel
            illustration="bag"
            title="Nothing on the list yet"
            message="Add what belongs in this bag, then check things off as you pack."
            action={{ label: 'Add item', onPress: addItem }}
          />
        )}
      </DetailScreen>
      {editor && (
        <BagItemEditorSheet bagId={bagId} item={editor.item} onClose={() => setEditor(null)} />
      )}
    </>
  );
}
