import { fireEvent, screen } from '@testing-library/react-native';

import { BAG_TEMPLATES } from '@/content/bagTemplates';

import { buildBagItem, buildGoBag } from '../support/builders';
import {
  advanceTimers,
  openTab,
  pressControl,
  pressSystemBack,
  renderApp,
  typeText,
} from '../support/renderApp';
import { failWrites, readStoredRecords } from '../support/testServices';

async function openGoBags(records = {}) {
  const services = await renderApp(records);
  await openTab('Go-bags');
  return services;
}

it('shows the empty state without bags', async () => {
  await openGoBags();

  expect(screen.getByText('Ready to leave in minutes')).toBeOnTheScreen();
});

it('shows 58% for 29 of 50 packed', async () => {
  const bag = buildGoBag();
  const bagItems = Array.from({ length: 50 }, (_, index) =>
    buildBagItem({ bagId: bag.id, packed: index < 29 }),
  );

  await openGoBags({ goBags: [bag], bagItems });

  expect(screen.getByText('58%')).toBeOnTheScreen();
});

it('offers each template with its item count and description', async () => {
  await openGoBags();

  await pressControl('New bag');

  for (const { name, items, description } of BAG_TEMPLATES) {
    const row = screen.getByRole('button', { name });
    expect(row).toHaveTextContent(`${name}${items.length} items${description}`);
  }
});

it('opens a blank bag after it is named', async () => {
  await openGoBags();
  await pressControl('New bag');
  await pressControl(/Blank bag/);

  await typeText('Name', 'Work bag');
  await pressControl('Create bag');

  expect(screen.getByRole('heading', { name: 'Work bag' })).toBeOnTheScreen();
});

it('refuses a blank bag without a name', async () => {
  await openGoBags();
  await pressControl('New bag');
  await pressControl(/Blank bag/);

  await pressControl('Create bag');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

it('creates one bag on a double tap of a template', async () => {
  const services = await openGoBags();
  await pressControl('New bag');

  fireEvent.press(screen.getByRole('button', { name: /Car kit/ }));
  fireEvent.press(screen.getByRole('button', { name: /Car kit/ }));
  await advanceTimers();

  expect((await readStoredRecords(services)).goBags).toHaveLength(1);
});

it('reports a failed creation in the sheet', async () => {
  const services = await openGoBags();
  await pressControl('New bag');
  failWrites(services);

  await pressControl(/Car kit/);

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});

it('closes only the sheet on Android Back', async () => {
  await openGoBags();
  await pressControl('New bag');

  await pressSystemBack();

  expect(screen.getByRole('heading', { name: 'Go-bags' })).toBeOnTheScreen();
});
