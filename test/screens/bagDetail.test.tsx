import { act, fireEvent, screen, within } from '@testing-library/react-native';
import ReorderableList from 'react-native-reorderable-list';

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

const bag = buildGoBag();
const items = [
  buildBagItem({ bagId: bag.id, name: 'Map' }),
  buildBagItem({ bagId: bag.id, name: 'Radio', packed: true }),
  buildBagItem({ bagId: bag.id, name: 'Rope' }),
];

async function openBag(bagItems = items) {
  const services = await renderApp({ goBags: [bag], bagItems });
  await openTab('Go-bags');
  await pressControl(/Hall bag/);
  return services;
}

function getCheckbox(name) {
  return screen.getByRole('checkbox', { name });
}

function listItemNames() {
  return screen
    .getAllByRole('checkbox')
    .map((row) => within(row).getAllByText(/./)[0].props.children);
}

/** Blocks every statement until the returned function is called. */
function suspendDatabase({ database }) {
  const { executeQuery } = database;
  let resolveSuspension;
  const suspension = new Promise((resolve) => (resolveSuspension = resolve));
  database.executeQuery = (...args) => suspension.then(() => executeQuery(...args));
  return () => act(async () => resolveSuspension());
}

async function dropRow(from, to) {
  fireEvent(screen.UNSAFE_getByType(ReorderableList), 'reorder', { from, to });
  await advanceTimers();
}

describe('packing', () => {
  it('stores a packed item', async () => {
    const services = await openBag();

    await pressControl('Map', 'checkbox');

    expect((await readStoredRecords(services)).bagItems[0].packed).toBe(true);
  });

  it('checks the row before the write commits', async () => {
    const resumeDatabase = suspendDatabase(await openBag());

    await pressControl('Map', 'checkbox');

    expect(getCheckbox('Map')).toBeChecked();
    await resumeDatabase();
  });

  it('re-renders only the pressed row', async () => {
    await openBag();
    // A host element gets a new props object on each render.
    const listRowProps = () => screen.getAllByRole('checkbox').map((row) => row.props);
    const previousProps = listRowProps();

    await pressControl('Map', 'checkbox');

    const renderedRows = listRowProps().map((props, index) => props !== previousProps[index]);
    expect(renderedRows).toEqual([true, false, false]);
  });

  it('ends unchecked after two presses during one write', async () => {
    const resumeDatabase = suspendDatabase(await openBag());

    await pressControl('Map', 'checkbox');
    await pressControl('Map', 'checkbox');
    await resumeDatabase();
    await advanceTimers();

    expect(getCheckbox('Map')).not.toBeChecked();
  });

  it('unchecks the row and says why when the write fails', async () => {
    failWrites(await openBag());

    await pressControl('Map', 'checkbox');

    expect(getCheckbox('Map')).not.toBeChecked();
    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });

  it('unpacks all items', async () => {
    await openBag();

    await pressControl('Bag options');
    await pressControl(/Unpack all/);

    expect(screen.getByText('0 of 3 packed')).toBeOnTheScreen();
  });

  it('repacks only the previously packed items on Undo', async () => {
    const services = await openBag();
    await pressControl('Bag options');
    await pressControl(/Unpack all/);

    await pressControl('Undo');

    expect((await readStoredRecords(services)).bagItems).toEqual(items);
  });
});

describe('items', () => {
  it('shows the empty state without items', async () => {
    await openBag([]);

    expect(screen.getByText('Nothing on the list yet')).toBeOnTheScreen();
  });

  it('adds an item at the end', async () => {
    await openBag();

    await pressControl('Add item');
    await typeText('Name', 'Gloves');
    await pressControl('Save');

    expect(listItemNames()).toEqual(['Map', 'Radio', 'Rope', 'Gloves']);
  });

  it('edits the quantity of an item', async () => {
    await openBag();
    await pressControl('Options for Rope');
    await pressControl('Edit');

    await typeText('Quantity', '2');
    await pressControl('Save');

    expect(getCheckbox(/Rope/)).toHaveTextContent('Rope× 2');
  });

  it('refuses a fractional quantity at the field', async () => {
    await openBag();
    await pressControl('Add item');

    await typeText('Quantity', '1.5');
    await pressControl('Save');

    expect(screen.getByText('Enter a whole number.')).toBeOnTheScreen();
  });

  it('deletes an item', async () => {
    await openBag();

    await pressControl('Options for Radio');
    await pressControl('Delete');

    expect(listItemNames()).toEqual(['Map', 'Rope']);
  });

  it('restores a deleted item on Undo', async () => {
    const services = await openBag();
    await pressControl('Options for Radio');
    await pressControl('Delete');

    await pressControl('Undo');

    expect((await readStoredRecords(services)).bagItems).toEqual(items);
  });
});

describe('ordering', () => {
  it.each([
    ['Move up', ['Radio', 'Map', 'Rope']],
    ['Move down', ['Map', 'Rope', 'Radio']],
  ])('applies "%s" from the menu', async (action, expectedNames) => {
    await openBag();

    await pressControl('Options for Radio');
    await pressControl(action);

    expect(listItemNames()).toEqual(expectedNames);
  });

  it.each([
    ['Move up', 'Map'],
    ['Move down', 'Rope'],
  ])('omits "%s" at the end of the list', async (action, name) => {
    await openBag();

    await pressControl(`Options for ${name}`);

    expect(screen.queryByRole('button', { name: action })).toBeNull();
  });

  it('keeps a dropped row at its new index', async () => {
    await openBag();

    await dropRow(0, 2);

    expect(listItemNames()).toEqual(['Radio', 'Rope', 'Map']);
  });

  it('shows the new order before the write commits', async () => {
    const resumeDatabase = suspendDatabase(await openBag());

    await dropRow(0, 2);

    expect(listItemNames()).toEqual(['Radio', 'Rope', 'Map']);
    await resumeDatabase();
  });

  it('restores the order when the write fails', async () => {
    failWrites(await openBag());

    await dropRow(0, 2);

    expect(listItemNames()).toEqual(['Map', 'Radio', 'Rope']);
  });
});

describe('bag', () => {
  it('renames the bag', async () => {
    await openBag();
    await pressControl('Bag options');
    await pressControl('Rename');

    await typeText('Name', 'Porch bag');
    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Porch bag' })).toBeOnTheScreen();
  });

  it('returns to the list after the bag is deleted', async () => {
    await openBag();
    await pressControl('Bag options');

    await pressControl('Delete bag');
    await pressControl('Delete');

    expect(screen.getByText('Ready to leave in minutes')).toBeOnTheScreen();
  });

  it('keeps the bag when the deletion is canceled', async () => {
    const services = await openBag();
    await pressControl('Bag options');

    await pressControl('Delete bag');
    await pressControl('Cancel');

    expect((await readStoredRecords(services)).goBags).toEqual([bag]);
  });

  it('returns to the list on Android Back', async () => {
    await openBag();

    await pressSystemBack();

    expect(screen.getByRole('heading', { name: 'Go-bags' })).toBeOnTheScreen();
  });
});
