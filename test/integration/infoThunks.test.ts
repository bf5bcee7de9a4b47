import { selectOrderedContacts } from '@/redux/selectors/infoSelectors';
import { moveContact, saveContact, savePlan } from '@/redux/thunks/infoThunks';

import { buildContact, buildPlan } from '../support/builders';
import { createSeededServices, launchStore } from '../support/testServices';

const ana = buildContact({ name: 'Ana' });
const ben = buildContact({ name: 'Ben' });
const cy = buildContact({ name: 'Cy' });

async function launchStoreWith(records) {
  return launchStore(await createSeededServices(records));
}

const listNames = (store) => selectOrderedContacts(store.getState()).map(({ name }) => name);

it('appends a new contact', async () => {
  const store = await launchStoreWith({ contacts: [ben, cy] });

  await store.dispatch(saveContact({ name: 'Ana', relation: '', phone: '1' }));

  expect(listNames(store)).toEqual(['Ben', 'Cy', 'Ana']);
});

it('keeps the position of an edited contact', async () => {
  const store = await launchStoreWith({ contacts: [ana, ben] });

  await store.dispatch(saveContact({ id: ana.id, name: 'Zoe', relation: '', phone: '1' }));

  expect(listNames(store)).toEqual(['Zoe', 'Ben']);
});

it('applies two moves that are dispatched together', async () => {
  const store = await launchStoreWith({ contacts: [ana, ben, cy] });

  await Promise.all([
    store.dispatch(moveContact(cy.id, 'up')),
    store.dispatch(moveContact(cy.id, 'up')),
  ]);

  expect(listNames(store)).toEqual(['Cy', 'Ana', 'Ben']);
});

it('keeps updatedAt when the plan body is unchanged', async () => {
  const plan = buildPlan({ updatedAt: '2026-06-01T00:00:00.000Z' });
  const store = await launchStoreWith({ plan });

  await store.dispatch(savePlan(plan.body));

  expect(store.getState().records.plan).toEqual(plan);
});
