import { screen } from '@testing-library/react-native';

import { BAG_TEMPLATES } from '@/content/bagTemplates';

import { openTab, pressControl, renderApp, typeText } from '../support/renderApp';
import { readStoredRecords } from '../support/testServices';

const templateItems = BAG_TEMPLATES.find(({ template }) => template === 'bag72').items;

async function create72HourBag() {
  await openTab('Go-bags');
  await pressControl('New bag');
  await pressControl(/^72-hour bag/);
}

async function packHalfOfItems() {
  for (const { name } of templateItems.slice(0, templateItems.length / 2)) {
    await pressControl(new RegExp(`^${name}`), 'checkbox');
  }
}

it('acceptance 5: a 72-hour bag with half of its items packed shows 50%', async () => {
  await renderApp();
  await create72HourBag();

  await packHalfOfItems();

  expect(screen.getByText('50%')).toBeOnTheScreen();
});

it('acceptance 5: packing half of a 72-hour bag raises the readiness score', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'Readiness 0 out of 100' })).toBeOnTheScreen();
  await create72HourBag();

  await packHalfOfItems();
  await pressControl('Back');
  await openTab('Home');

  expect(screen.getByRole('button', { name: 'Readiness 15 out of 100' })).toBeOnTheScreen();
});

it('acceptance 6: editing a bag leaves its template unchanged', async () => {
  const expectedItems = templateItems.map((item) => ({ ...item, packed: false }));
  const services = await renderApp();
  await create72HourBag();
  await pressControl('Whistle', 'checkbox');
  await pressControl('Options for Can opener');
  await pressControl('Delete');
  await pressControl('Options for Flashlight');
  await pressControl('Edit');
  await typeText('Name', 'Headlamp');
  await pressControl('Save');
  await pressControl('Back');

  await create72HourBag();

  const { goBags, bagItems } = await readStoredRecords(services);
  expect(bagItems.filter(({ bagId }) => bagId === goBags[1].id)).toMatchObject(expectedItems);
});
