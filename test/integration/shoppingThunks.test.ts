import { selectShoppingList } from '@/redux/selectors/shoppingSelectors';
import { logPurchase } from '@/redux/thunks/shoppingThunks';

import { createSeededServices, launchStore, readStoredRecords } from '../support/testServices';

it('logs a purchase once when it is dispatched twice at the same time', async () => {
  const services = await createSeededServices();
  const store = await launchStore(services);
  const [{ lineKey }] = selectShoppingList(store.getState()).purchases;

  await Promise.all([store.dispatch(logPurchase(lineKey)), store.dispatch(logPurchase(lineKey))]);

  expect((await readStoredRecords(services)).supplyItems).toMatchObject([{ quantity: 54 }]);
});
