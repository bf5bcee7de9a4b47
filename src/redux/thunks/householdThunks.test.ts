import { getRegion } from '@/content/regions';
import { MEMBER_PACK_LINES } from '@/content/starterPacks';
import { createCatalogFields, getCatalogEntry } from '@/domain/supplies/catalogItems';
import { resolveEditedFields } from '@/domain/supplies/editedFields';
import { createPackItems, listPackLines } from '@/domain/supplies/packs';

import {
  createSeededServices,
  launchStore,
  readStoredRecords,
} from '../../../test/support/testServices';
import { applyPackItems, completeOnboarding, updateHousehold } from './householdThunks';
import { addSupplies, deleteSupplies, editSupply } from './supplyThunks';

const MEMBERS = { adults: 2, children: 1, pets: [] };
const GENERAL_PACK_ITEMS = createPackItems(listPackLines('general', MEMBERS), MEMBERS, 'metric');

async function onboardHousehold({
  members = MEMBERS,
  regionKey = 'general',
  shouldApplyPack = true,
} = {}) {
  const store = await launchStore(await createSeededServices({ household: null }));
  await store.dispatch(completeOnboarding(members, getRegion(regionKey), shouldApplyPack));
  const getItems = () => store.getState().records.supplyItems;
  return {
    dispatch: store.dispatch,
    getItems,
    findItem: (catalogKey) => getItems().find((item) => item.catalogKey === catalogKey),
  };
}

describe('completeOnboarding', () => {
  it('applies the pack as zero-quantity target lines', async () => {
    const { getItems } = await onboardHousehold();

    expect(getItems()).toMatchObject(
      GENERAL_PACK_ITEMS.map(({ name }) => ({
        name,
        quantity: 0,
        fromPack: true,
        targetQty: expect.any(Number),
      })),
    );
  });

  it.each([
    ['germany', 'L', 168],
    ['us-general', 'gal', 44.38],
  ])(
    'sets the water target in %s to 4 L per person per day',
    async (regionKey, unit, targetQty) => {
      const { findItem } = await onboardHousehold({ regionKey });

      expect(findItem('drinking-water')).toMatchObject({ unit, targetQty });
    },
  );

  it('includes the lines for a pet', async () => {
    const { findItem } = await onboardHousehold({
      members: { ...MEMBERS, pets: [{ type: 'cat', weightKg: null }] },
    });

    expect(findItem(MEMBER_PACK_LINES.cat[0].catalogKey)).toBeDefined();
  });

  it('stores nothing when its last statement fails', async () => {
    const services = await createSeededServices({ household: null });
    const store = await launchStore(services);
    services.database.failWhen((sql) => sql.startsWith('insert into "household"'));

    await expect(
      store.dispatch(completeOnboarding(MEMBERS, getRegion('uk'), true)),
    ).rejects.toThrow();

    expect(await readStoredRecords(services)).toMatchObject({ household: null, supplyItems: [] });
  });
});

it("clears a pack's target when the unit changes", async () => {
  const { dispatch, findItem } = await onboardHousehold();
  const beans = findItem('baked-beans');

  await dispatch(editSupply(beans.id, { ...beans, unit: 'lb' }));

  expect(findItem('baked-beans').targetQty).toBeNull();
});

describe('applyPackItems', () => {
  it('adds nothing the second time', async () => {
    const { dispatch, getItems } = await onboardHousehold();
    const itemsBefore = getItems();

    await dispatch(applyPackItems(GENERAL_PACK_ITEMS));

    expect(getItems()).toBe(itemsBefore);
  });

  it('gives an existing line the target instead of duplicating it', async () => {
    const { dispatch, getItems } = await onboardHousehold({ shouldApplyPack: false });
    await dispatch(addSupplies([createCatalogFields(getCatalogEntry('flashlight'), 1, 'metric')]));

    await dispatch(applyPackItems(GENERAL_PACK_ITEMS));

    expect(getItems().filter(({ name }) => name === 'Flashlight')).toMatchObject([
      { quantity: 1, targetQty: 2 },
    ]);
  });
});

describe('updateHousehold', () => {
  it('recomputes pack targets', async () => {
    const { dispatch, findItem } = await onboardHousehold();

    await dispatch(updateHousehold({ adults: 3 }));

    expect(findItem('drinking-water').targetQty).toBe(224);
  });

  it('keeps a target that the user typed', async () => {
    const { dispatch, findItem } = await onboardHousehold();
    const water = findItem('drinking-water');
    await dispatch(editSupply(water.id, resolveEditedFields({ ...water, targetQty: 100 }, water)));

    await dispatch(updateHousehold({ adults: 3 }));

    expect(findItem('drinking-water').targetQty).toBe(100);
  });

  it('does not restore a deleted line', async () => {
    const { dispatch, findItem } = await onboardHousehold();
    await dispatch(deleteSupplies([findItem('baked-beans').id]));

    await dispatch(updateHousehold({ adults: 3 }));

    expect(findItem('baked-beans')).toBeUndefined();
  });

  it('keeps every line on a region change', async () => {
    const { dispatch, getItems } = await onboardHousehold();
    const itemsBefore = getItems();

    await dispatch(updateHousehold({ region: 'japan' }));

    expect(getItems()).toEqual(itemsBefore);
  });
});
