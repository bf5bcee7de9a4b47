import { useState, type ReactElement } from 'react';

import { BagCard } from '@/components/bags/BagCard';
import { NewBagSheet } from '@/components/bags/NewBagSheet';
import { EmptyPanel } from '@/components/common/EmptyPanel';
import { TabScreen } from '@/components/layout/TabScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useNavigateTo } from '@/hooks/useNavigateTo';
import { useStoreSelector } from '@/hooks/useStore';
import { selectGoBags } from '@/redux/selectors/bagSelectors';
import type { GoBag } from '@/types/bags';

export function GoBagsScreen(): ReactElement {
  const navigateTo = useNavigateTo();
  const bags = useStoreSelector(selectGoBags);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  function openBag(bag: GoBag): void {
    setIsSheetOpen(false);
    navigateTo({ name: 'BagDetail', params: { bagId: bag.id } });
  }

  return (
    <TabScreen title="Go-bags">
      {bags.length === 0 ? (
        <EmptyPanel
          illustration="bag"
          title="Ready to leave in minutes"
          message="Start from a checklist for you, the car, the kids, a pet or your documents."
          action={{ label: 'New bag', onPress: openSheet }}
        />
      ) : (
        <>
          {bags.map((bag) => (
            <BagCard key={bag.id} bag={bag} onPress={() => openBag(bag)} />
          ))}
          <Button label="New bag" icon="add" variant="outline" onPress={openSheet} />
        </>
      )}
      <Notice message="Start with what you already own, and keep each bag where everyone can find it." />
      {isSheetOpen && <NewBagSheet onCreated={openBag} onClose={() => setIsSheetOpen(false)} />}
    </TabScreen>
  );
}
