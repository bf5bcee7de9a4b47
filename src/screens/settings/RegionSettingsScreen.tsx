import { useState, type ReactElement } from 'react';

import { PackOfferSheet } from '@/components/household/PackOfferSheet';
import { RegionList } from '@/components/household/RegionList';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Notice } from '@/components/ui/Notice';
import { getStarterPack } from '@/content/starterPacks';
import { createPackItems, listMissingPackItems, listPackLines } from '@/domain/supplies/packs';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStore';
import { useThunkRunner } from '@/hooks/useThunkRunner';
import { selectHousehold, selectRegion } from '@/redux/selectors/recordSelectors';
import { selectSupplyItems } from '@/redux/selectors/supplySelectors';
import { updateHousehold } from '@/redux/thunks/householdThunks';
import type { Region } from '@/types/content';
import type { SupplyFields } from '@/types/supplies';

export function RegionSettingsScreen(): ReactElement {
  const runThunk = useThunkRunner();
  const formatter = useFormatter();
  const household = useStoreSelector(selectHousehold);
  const region = useStoreSelector(selectRegion);
  const supplies = useStoreSelector(selectSupplyItems);
  const [firstGroup] = useState(region.group);
  const [offeredItems, setOfferedItems] = useState<SupplyFields[]>([]);

  function listMissingItems({ packKey }: Region): SupplyFields[] {
    return listMissingPackItems(
      supplies,
      createPackItems(listPackLines(packKey, household), household, formatter.unitSystem),
    );
  }

  async function changeRegion(newRegion: Region): Promise<void> {
    if (await runThunk(updateHousehold({ region: newRegion.key })))
      setOfferedItems(listMissingItems(newRegion));
  }

  const packTitle = `${getStarterPack(region.packKey).name} pack`;
  const missingItems = listMissingItems(region);

  return (
    <DetailScreen title="Region">
      {missingItems.length > 0 ? (
        <Notice
          icon="supplies"
          title={packTitle}
          message={`See the ${formatter.formatCount(missingItems.length, 'target')} that you have not added.`}
          onPress={() => setOfferedItems(missingItems)}
        />
      ) : (
        <Notice
          icon="checkCircle"
          tint="green"
          title={packTitle}
          message="All of its targets are in your supplies."
        />
      )}
      <RegionList selectedKey={region.key} firstGroup={firstGroup} onSelect={changeRegion} />
      {offeredItems.length > 0 && (
        <PackOfferSheet
          title={packTitle}
          items={offeredItems}
          onClose={() => setOfferedItems([])}
        />
      )}
    </DetailScreen>
  );
}
