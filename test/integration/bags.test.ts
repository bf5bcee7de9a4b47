import { BAG_TEMPLATES } from '@/content/bagTemplates';
import { selectBagItemIds } from '@/redux/selectors/bagSelectors';
import {
  addBagItem,
  createBagFromTemplate,
  deleteBag,
  moveBagItem,
  restoreBagItem,
  updateBagItems,
} from '@/redux/thunks/bagThunks';

import { buildBagItem, buildGoBag } from '../support/builders';
import { createSeededServices, launchStore, readStoredRecords } from '../support/testServices';

const [template] = BAG_TEMPLATES;
const bag = buildGoBag();
const otherBag = buildGoBag();
const [first, second, third] = ['Map', 'Radio', 'Rope'].map((name) =>
  buildBagItem({ bagId: bag.id, name }),
);
const otherItem = buildBagItem({ bagId: otherBag.id });

let services;
let store;

beforeEach(async () => {
  services = await createSeededServices({
    goBags: [bag, otherBag],
    bagItems: [first, second, third, otherItem],
  });
  store = await launchStore(services);
});

it('numbers a second bag from the same template', async () => {
  await store.dispatch(createBagFromTemplate(template));

  const secondBag = await store.dispatch(createBagFromTemplate(template));

  expect(secondBag.name).toBe('72-hour bag 2');
});

it('creates no bag when its items cannot be written', async () => {
  services.database.failWhen((sql) => sql.startsWith('insert into "bag_items"'));

  await store.dispatch(createBagFromTemplate(template)).catch(() => undefined);

  expect((await readStoredRecords(services)).goBags).toEqual([bag, otherBag]);
});

it('removes the items of a deleted bag from the database', async () => {
  await store.dispatch(deleteBag(bag.id));

  expect((await readStoredRecords(services)).bagItems).toEqual([otherItem]);
});

it('removes the items of a deleted bag from the store', async () => {
  await store.dispatch(deleteBag(bag.id));

  expect(store.getState().records.bagItems).toEqual([otherItem]);
});

it('applies both of two concurrent moves', async () => {
  await Promise.all([
    store.dispatch(moveBagItem(third, 'up')),
    store.dispatch(moveBagItem(third, 'up')),
  ]);

  expect(selectBagItemIds(store.getState(), bag.id)).toEqual([third.id, first.id, second.id]);
});

it('does not recreate a deleted item when it is updated', async () => {
  await store.dispatch(deleteBag(bag.id));

  await store.dispatch(updateBagItems([first.id], { packed: true }));

  expect((await readStoredRecords(services)).bagItems).toEqual([otherItem]);
});

it.each([
  ['add', addBagItem(bag.id, { name: 'Map', qty: 1 })],
  ['restore', restoreBagItem(first)],
])('refuses to %s an item of a deleted bag', async (_verb, thunk) => {
  await store.dispatch(deleteBag(bag.id));

  await expect(store.dispatch(thunk)).rejects.toThrow('That bag has been deleted.');
});
