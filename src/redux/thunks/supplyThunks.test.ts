import { createBatchFields } from '@/domain/supplies/lines';
import { getTarget } from '@/domain/supplies/targets';

import { buildFoodItem, buildSupplyItem } from '../../../test/support/builders';
import { createSeededServices, failWrites, launchStore } from '../../../test/support/testServices';
import {
  addSupplies,
  clearExpiredBatches,
  decreaseQuantity,
  editSupply,
  increaseQuantity,
  replaceBatches,
  undoBatchWrites,
} from './supplyThunks';

const EXPIRED = '2027-01-01';
const SOON = '2027-02-01';
const LATER = '2028-01-01';

async function launchWithSupplies(supplyItems) {
  const services = await createSeededServices({ supplyItems });
  const store = await launchStore(services);
  const getItems = () => store.getState().records.supplyItems;
  return {
    services,
    dispatch: store.dispatch,
    getItems,
    getBatches: () => getItems().map((item) => [item.quantity, item.expiresOn]),
  };
}

function buildBatches(...batches) {
  return batches.map(([quantity, expiresOn]) => buildFoodItem({ quantity, expiresOn }));
}

function buildAddition(overrides = {}) {
  return { ...createBatchFields(buildFoodItem(), 3), ...overrides };
}

describe('addSupplies', () => {
  it('adds a batch with another expiry without touching the first', async () => {
    const { dispatch, getBatches } = await launchWithSupplies(buildBatches([2, SOON]));

    await dispatch(addSupplies([buildAddition({ expiresOn: LATER })]));

    expect(getBatches()).toEqual([
      [2, SOON],
      [3, LATER],
    ]);
  });

  it('joins a batch with the same expiry and location', async () => {
    const { dispatch, getBatches } = await launchWithSupplies(buildBatches([2, SOON]));

    await dispatch(addSupplies([buildAddition({ expiresOn: SOON })]));

    expect(getBatches()).toEqual([[5, SOON]]);
  });

  it('fills an empty pack line and keeps its target', async () => {
    const { dispatch, getItems } = await launchWithSupplies([
      buildFoodItem({ quantity: 0, targetQty: 21, fromPack: true }),
    ]);

    await dispatch(addSupplies([buildAddition({ name: 'beans', expiresOn: LATER })]));

    expect(getItems()).toMatchObject([
      { name: 'Beans', quantity: 3, expiresOn: LATER, targetQty: 21, fromPack: true },
    ]);
  });

  it('applies a typed target to the whole line', async () => {
    const { dispatch, getItems } = await launchWithSupplies(buildBatches([2, SOON]));

    await dispatch(addSupplies([buildAddition({ targetQty: 9, hasCustomTarget: true })]));

    expect(getItems().map((item) => item.targetQty)).toEqual([9, 9]);
  });

  it('refuses to exceed 50,000 items', async () => {
    const { dispatch } = await launchWithSupplies([buildFoodItem()]);
    const additions = Array(50_000).fill(buildAddition({ name: 'Rice' }));

    await expect(dispatch(addSupplies(additions))).rejects.toThrow('up to 50,000 supplies');
  });

  it('leaves the store unchanged when the write fails', async () => {
    const { services, dispatch, getItems } = await launchWithSupplies([]);
    failWrites(services);

    await expect(dispatch(addSupplies([buildAddition()]))).rejects.toThrow();

    expect(getItems()).toEqual([]);
  });
});

describe('editSupply', () => {
  it('changes the name and target of every batch', async () => {
    const batches = buildBatches([2, SOON], [4, LATER]);
    const { dispatch, getItems } = await launchWithSupplies(batches);

    await dispatch(editSupply(batches[0].id, { ...batches[0], name: 'Navy beans', targetQty: 9 }));

    expect(getItems()).toMatchObject(Array(2).fill({ name: 'Navy beans', targetQty: 9 }));
  });

  it('changes the quantity and expiry of one batch', async () => {
    const batches = buildBatches([2, SOON], [4, LATER]);
    const { dispatch, getBatches } = await launchWithSupplies(batches);

    await dispatch(editSupply(batches[0].id, { ...batches[0], quantity: 7, expiresOn: null }));

    expect(getBatches()).toEqual([
      [7, null],
      [4, LATER],
    ]);
  });

  it('takes the target of the line that a rename joins', async () => {
    const torch = buildSupplyItem({ name: 'Torch' });
    const { dispatch, getItems } = await launchWithSupplies([
      torch,
      buildSupplyItem({ targetQty: 2 }),
    ]);

    await dispatch(editSupply(torch.id, { ...torch, name: 'flashlight' }));

    expect(getItems()).toMatchObject(Array(2).fill({ name: 'Flashlight', targetQty: 2 }));
  });

  it('keeps the target of a pack line that joins a line without one', async () => {
    const packLine = buildFoodItem({ quantity: 0, targetQty: 21, fromPack: true });
    const { dispatch, getItems } = await launchWithSupplies([
      packLine,
      buildFoodItem({ kcalPerUnit: 350 }),
    ]);

    await dispatch(editSupply(packLine.id, { ...packLine, kcalPerUnit: 350 }));

    expect(getItems()).toMatchObject(Array(2).fill({ targetQty: 21, fromPack: true }));
  });

  it("replaces a pack's target with a typed daily use", async () => {
    const packLine = buildSupplyItem({ targetQty: 1, fromPack: true });
    const { dispatch, getItems } = await launchWithSupplies([packLine]);

    await dispatch(editSupply(packLine.id, { ...packLine, dailyUse: 0.5 }));

    expect(getTarget(getItems()[0])).toBe(7);
  });

  it('writes only the edited row', async () => {
    const items = [...buildBatches([2, SOON], [4, LATER]), buildSupplyItem()];
    const { services, dispatch } = await launchWithSupplies(items);
    const statements = services.database.startStatementLog();

    await dispatch(editSupply(items[0].id, { ...items[0], quantity: 3 }));

    expect(statements.map(({ params }) => params.length)).toEqual([
      0,
      Object.keys(items[0]).length,
      0,
    ]);
  });
});

describe('quantity steps', () => {
  it('takes from the earliest unexpired batch', async () => {
    const batches = buildBatches([2, null], [2, LATER], [2, EXPIRED], [2, SOON]);
    const { dispatch, getBatches } = await launchWithSupplies(batches);

    await dispatch(decreaseQuantity(batches[0]));

    expect(getBatches()).toEqual([
      [2, null],
      [2, LATER],
      [2, EXPIRED],
      [1, SOON],
    ]);
  });

  it('stops at 0 for a fractional quantity', async () => {
    const batches = buildBatches([0.4, null]);
    const { dispatch, getBatches } = await launchWithSupplies(batches);

    await dispatch(decreaseQuantity(batches[0]));

    expect(getBatches()).toEqual([[0, null]]);
  });

  it('does not give new stock the expiry of an emptied batch', async () => {
    const batches = buildBatches([1, SOON]);
    const { dispatch, getBatches } = await launchWithSupplies(batches);
    await dispatch(decreaseQuantity(batches[0]));

    await dispatch(increaseQuantity(batches[0]));

    expect(getBatches()).toEqual([[1, null]]);
  });

  it('never adds to an expired batch', async () => {
    const batches = buildBatches([2, EXPIRED]);
    const { dispatch, getBatches } = await launchWithSupplies(batches);

    await dispatch(increaseQuantity(batches[0]));

    expect(getBatches()).toEqual([
      [2, EXPIRED],
      [1, null],
    ]);
  });

  it('applies each of several overlapping taps', async () => {
    const batches = buildBatches([2, null]);
    const { dispatch, getBatches } = await launchWithSupplies(batches);

    await Promise.all([1, 2, 3].map(() => dispatch(increaseQuantity(batches[0]))));

    expect(getBatches()).toEqual([[5, null]]);
  });
});

describe('rotation', () => {
  it('clears only expired batches', async () => {
    const batches = buildBatches([2, EXPIRED], [4, LATER]);
    const { dispatch, getBatches } = await launchWithSupplies(batches);

    await dispatch(clearExpiredBatches(batches.map(({ id }) => id)));

    expect(getBatches()).toEqual([[4, LATER]]);
  });

  it('keeps a cleared line that has a target', async () => {
    const item = buildFoodItem({ expiresOn: EXPIRED, targetQty: 6 });
    const { dispatch, getItems } = await launchWithSupplies([item]);

    await dispatch(clearExpiredBatches([item.id]));

    expect(getItems()).toMatchObject([{ quantity: 0, expiresOn: null, targetQty: 6 }]);
  });
});

describe('undoBatchWrites', () => {
  it.each([
    ['a decrease that emptied a batch', (batches) => decreaseQuantity(batches[0])],
    ['a clearing', (batches) => clearExpiredBatches([batches[0].id])],
    ['a replacement', (batches) => replaceBatches([batches[0].id], LATER)],
    ['an addition', () => addSupplies([buildAddition()])],
  ])('reverses %s', async (_case, createThunk) => {
    const batches = buildBatches([2, EXPIRED], [1, SOON], [4, LATER]);
    const { dispatch, getBatches } = await launchWithSupplies(batches);
    const changes = await dispatch(createThunk(batches));

    await dispatch(undoBatchWrites(changes));

    expect(getBatches()).toEqual([
      [2, EXPIRED],
      [1, SOON],
      [4, LATER],
    ]);
  });

  it('restores a target that an addition replaced', async () => {
    const { dispatch, getItems } = await launchWithSupplies([buildFoodItem({ targetQty: 6 })]);
    const changes = await dispatch(
      addSupplies([buildAddition({ targetQty: 9, hasCustomTarget: true })]),
    );

    await dispatch(undoBatchWrites(changes));

    expect(getItems()).toMatchObject([{ targetQty: 6, hasCustomTarget: false }]);
  });

  it('keeps a change that was made in between', async () => {
    const batches = buildBatches([5, null]);
    const { dispatch, getBatches } = await launchWithSupplies(batches);
    const changes = await dispatch(decreaseQuantity(batches[0]));
    await dispatch(addSupplies([buildAddition({ quantity: 10 })]));

    await dispatch(undoBatchWrites(changes));

    expect(getBatches()).toEqual([[15, null]]);
  });
});
