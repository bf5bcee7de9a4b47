import { fireEvent, screen } from '@testing-library/react-native';

import { buildFoodItem, buildWaterItem } from '../support/builders';
import {
  advanceTimers,
  openTab,
  press,
  pressSystemBack,
  renderApp,
  typeInto,
} from '../support/renderApp';
import { buildPreferences, failWrites, readStoredRecords } from '../support/testServices';

const EXPIRY_LABEL = 'Expiry date (optional)';

async function openWaterEditor(records = {}) {
  const services = await renderApp(records);
  await press('Add water');
  await typeInto('Quantity', '44');
  return services;
}

async function openItemEditor(item, records = {}) {
  const services = await renderApp({ supplyItems: [item], ...records });
  await openTab('Supplies');
  await press(new RegExp(`^${item.name}`));
  return services;
}

async function saveAndReadItems(services) {
  await press('Save');
  return (await readStoredRecords(services)).supplyItems;
}

async function applyMultipack() {
  await press('Read it off the label');
  await typeInto('Bottles in the pack', '24');
  await typeInto('Each bottle (mL)', '500');
  await press('Use this');
}

describe('adding', () => {
  it('says what the item adds', async () => {
    await openWaterEditor({ supplyItems: [buildWaterItem({ quantity: 11 })] });

    expect(screen.getByText('Adds 4.0 days of water: 1.0 → 5.0')).toBeOnTheScreen();
  });

  it('prefills gallons with US units and stores their liters', async () => {
    const services = await openWaterEditor({ preferences: buildPreferences({ unitSystem: 'us' }) });

    expect(await saveAndReadItems(services)).toMatchObject([
      { quantity: 44, unit: 'gal', litersPerUnit: 3.785411784 },
    ]);
  });

  it('does not carry the liters of a volume unit over to bottles', async () => {
    await openWaterEditor();

    await press('Unit: L');
    await press('bottles', 'radio');

    expect(screen.getByText('Not counted yet: add the amount in each')).toBeOnTheScreen();
  });

  it('clears the liters when the category is not water or food', async () => {
    const services = await openWaterEditor();

    await press('Hygiene', 'radio');

    expect(await saveAndReadItems(services)).toMatchObject([
      { category: 'hygiene', litersPerUnit: null },
    ]);
  });

  it('does not count food as water after a change of category', async () => {
    const services = await openWaterEditor();

    await press('Food', 'radio');

    expect(await saveAndReadItems(services)).toMatchObject([
      { category: 'food', litersPerUnit: null },
    ]);
  });

  it('does not carry the calories of a can over to grams', async () => {
    await openItemEditor(buildFoodItem());

    await press('Unit: cans');
    await press('g', 'radio');

    expect(screen.getByText('Not counted yet: add the calories in each')).toBeOnTheScreen();
  });

  it('takes the size of a bottle in fluid ounces with US units', async () => {
    const services = await openWaterEditor({ preferences: buildPreferences({ unitSystem: 'us' }) });

    await press('Unit: gal');
    await press('bottles', 'radio');
    await typeInto('Fl oz in each', '16.9');

    expect(await saveAndReadItems(services)).toMatchObject([{ litersPerUnit: 0.5 }]);
  });

  it('keeps exact liters when a size in fluid ounces is left as it is', async () => {
    const item = buildWaterItem({ unit: 'jugs', litersPerUnit: 1.23456 });
    const services = await openItemEditor(item, {
      preferences: buildPreferences({ unitSystem: 'us' }),
    });

    expect(await saveAndReadItems(services)).toMatchObject([{ litersPerUnit: 1.23456 }]);
  });

  it('takes the category of a fully typed catalog name', async () => {
    await renderApp();
    await press('Add food');
    await typeInto('Name', 'flashlight');

    fireEvent(screen.getByLabelText('Name'), 'blur');
    await advanceTimers();

    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  });

  it("suggests the household's own line and joins it", async () => {
    const services = await renderApp({
      supplyItems: [buildFoodItem({ name: 'Plum jam', quantity: 2 })],
    });
    await press('Add food');
    await typeInto('Name', 'plu');

    await press(/^Plum jam/);

    expect(await saveAndReadItems(services)).toMatchObject([{ quantity: 3 }]);
  });

  it('marks catalog calories as a typical value', async () => {
    await renderApp();
    await press('Add food');
    await typeInto('Name', 'white ri');

    await press(/^White rice/);

    expect(screen.getByText(/^Typical value: 1 kg bag/)).toBeOnTheScreen();
  });

  it.each([
    [{ quantity: 27 }, 'Covers 2.0 of 2.0 days of food'],
    [{ quantity: 6, dailyUse: 2 }, 'Lasts 3.0 days'],
    [{ expiresOn: '2027-01-01' }, 'Past its date, so it is not counted'],
  ])('describes a stored item with %j', async (fields, expected) => {
    await openItemEditor(buildFoodItem(fields));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('fills in the rest from a catalog suggestion', async () => {
    const services = await renderApp();
    await press('Add food');
    await typeInto('Name', 'torch');

    await press(/^Flashlight/);

    expect(await saveAndReadItems(services)).toMatchObject([
      { name: 'Flashlight', category: 'light', quantity: 1, catalogKey: 'flashlight' },
    ]);
  });

  it('stores the optional fields', async () => {
    const services = await openWaterEditor();

    await press(/^Target, daily use/);
    await typeInto('Target', '60');
    await typeInto('Used each day', '1,5');
    await typeInto('Storage location', ' Garage ');
    await typeInto('Note', 'Blue can');

    expect(await saveAndReadItems(services)).toMatchObject([
      {
        targetQty: 60,
        hasCustomTarget: true,
        dailyUse: 1.5,
        storageLocation: 'Garage',
        note: 'Blue can',
      },
    ]);
  });

  it('makes one item from a double tap on Save', async () => {
    const services = await openWaterEditor();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTimers();

    expect((await readStoredRecords(services)).supplyItems).toMatchObject([{ quantity: 44 }]);
  });
});

describe('fields that fill other fields', () => {
  async function chooseSuggestion(query, name) {
    await typeInto('Name', query);
    await press(name);
  }

  it('restores the calories when the category is changed back', async () => {
    await openItemEditor(buildFoodItem({ kcalPerUnit: 412 }));

    await press('Water', 'radio');
    await press('Food', 'radio');

    expect(screen.getByLabelText('Calories each')).toHaveDisplayValue('412');
  });

  it('restores the calories when the unit is changed back', async () => {
    await openItemEditor(buildFoodItem({ kcalPerUnit: 412 }));

    await press('Unit: cans');
    await press('jars', 'radio');
    await press('Unit: jars');
    await press('cans', 'radio');

    expect(screen.getByLabelText('Calories each')).toHaveDisplayValue('412');
  });

  it('says that a new unit also applies to the other batches', async () => {
    const batch = buildFoodItem({ quantity: 7 });
    await openItemEditor(batch, { supplyItems: [batch, buildFoodItem({ quantity: 3 })] });
    await press(/^7 cans/);

    await press('Unit: cans');
    await press('kg', 'radio');

    expect(screen.getByText('Every batch changes to kg')).toBeOnTheScreen();
  });

  it("replaces one suggestion's quantity with that of the next", async () => {
    await renderApp();
    await press('Add food');
    await chooseSuggestion('aa batt', /^AA batteries/);

    await chooseSuggestion('torch', /^Flashlight/);

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1');
  });

  it.each([
    ['items', '500'],
    ['g', '1'],
  ])('after 500 %s and a suggestion in kg has quantity %s', async (unit, expected) => {
    await renderApp();
    await press('Add food');
    await typeInto('Quantity', '500');
    await press('Unit: items');
    await press(unit, 'radio');

    await chooseSuggestion('white ri', /^White rice/);

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue(expected);
  });

  it('replaces a suggested quantity with the count of a multipack', async () => {
    await renderApp();
    await press('Add food');
    await chooseSuggestion('bottled', /^Bottled water/);

    await applyMultipack();

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('24');
  });

  it('does not carry calories per liter over to the bottles of a multipack', async () => {
    const services = await openItemEditor(buildWaterItem({ kcalPerUnit: 450 }));

    await applyMultipack();

    expect(await saveAndReadItems(services)).toMatchObject([{ kcalPerUnit: null }]);
  });
});

describe('expiry', () => {
  it('shows a typed date as understood', async () => {
    await openWaterEditor();
    await typeInto(EXPIRY_LABEL, '02/2028');

    fireEvent(screen.getByLabelText(EXPIRY_LABEL), 'blur');
    await advanceTimers();

    expect(screen.getByLabelText(EXPIRY_LABEL)).toHaveDisplayValue('February 29, 2028');
  });

  it('takes a date from a chip', async () => {
    const services = await openWaterEditor();

    await press('6 months');

    expect(await saveAndReadItems(services)).toMatchObject([{ expiresOn: '2027-07-11' }]);
  });

  it('takes a date from the picker', async () => {
    const services = await openWaterEditor();

    await press('Pick a date');
    await typeInto('Picker date', '2029-05-04');
    await press(/done/i);

    expect(await saveAndReadItems(services)).toMatchObject([{ expiresOn: '2029-05-04' }]);
  });
});

describe('reading a label', () => {
  it.each([
    ['L', 1, { quantity: 24, unit: 'bottles', litersPerUnit: 0.5 }],
    ['bottles', 30, { quantity: 30, unit: 'bottles', litersPerUnit: 0.5 }],
    ['cans', 48, { quantity: 48, unit: 'cans', litersPerUnit: 0.5 }],
    ['cases', 2, { quantity: 2, unit: 'cases', litersPerUnit: 12 }],
  ])('applies a multipack to an item in %s with quantity %p', async (unit, quantity, expected) => {
    const services = await openItemEditor(buildWaterItem({ unit, quantity }));

    await applyMultipack();

    expect(await saveAndReadItems(services)).toMatchObject([expected]);
  });

  it('totals a multipack in gallons with US units', async () => {
    await openWaterEditor({ preferences: buildPreferences({ unitSystem: 'us' }) });

    await press('Read it off the label');
    await typeInto('Bottles in the pack', '24');
    await typeInto('Each bottle (fl oz)', '16');

    expect(screen.getByText('3 gal in the pack')).toBeOnTheScreen();
  });

  it('calculates calories from per 100 g and a weight', async () => {
    await openItemEditor(buildFoodItem());

    await press('Read it off the label');
    await typeInto('Calories per 100 g', '90');
    await typeInto('Weight (g)', '420');
    await press('Use this');

    expect(screen.getByLabelText('Calories each')).toHaveDisplayValue('378');
  });

  it.each([
    ['g', 'Per (g)', '3.2'],
    ['lb', 'Per (g)', '1451.5'],
    ['L', 'Per (mL)', '3200'],
  ])('calculates calories per %s from one portion', async (unit, portionLabel, expected) => {
    await openItemEditor(buildFoodItem({ unit }));

    await press('Read it off the label');
    await typeInto('Calories', '160');
    await typeInto(portionLabel, '50');
    await press('Use this');

    expect(screen.getByLabelText(`Kcal per ${unit}`)).toHaveDisplayValue(expected);
  });

  it('calculates calories from servings', async () => {
    await openItemEditor(buildFoodItem());

    await press('Read it off the label');
    await press('Per serving', 'tab');
    await typeInto('Calories per serving', '110');
    await typeInto('Servings in each', '3.5');
    await press('Use this');

    expect(screen.getByLabelText('Calories each')).toHaveDisplayValue('385');
  });
});

describe('invalid input', () => {
  it.each([
    ['Name', '  ', /Enter a name/],
    ['Quantity', '1,500', /1500 or 1.5/],
    ['Quantity', '-1', /0 or more/],
    [EXPIRY_LABEL, '2/28', /February 2028 or 28 February/],
  ])('keeps %s %p and shows a message', async (label, text, expectedMessage) => {
    await openWaterEditor();
    await typeInto(label, text);

    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText(label).props.value).toBe(text);
  });

  it('reveals an invalid field that was collapsed', async () => {
    await openWaterEditor();
    await press(/^Target, daily use/);
    await typeInto('Target', 'lots');
    await press(/^Target, daily use/);

    await press('Save');

    expect(screen.getByDisplayValue('lots')).toBeOnTheScreen();
  });

  it('keeps the input and says why when the write fails', async () => {
    failWrites(await openWaterEditor());

    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('44');
  });
});

describe('closing and deleting', () => {
  it('asks before Android Back discards edits', async () => {
    await openWaterEditor();

    await pressSystemBack();
    await press('Keep editing');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('44');
  });

  it('closes without a question when nothing changed', async () => {
    await openItemEditor(buildFoodItem());

    await press('Close');

    expect(screen.getByRole('heading', { name: 'Supplies' })).toBeOnTheScreen();
  });

  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('after "%s" in the confirmation has %p items', async (answer, expectedCount) => {
    const services = await openItemEditor(buildFoodItem());

    await press('Delete supply');
    await press(answer);

    expect((await readStoredRecords(services)).supplyItems).toHaveLength(expectedCount);
  });

  it('asks before a rename joins another line', async () => {
    const item = buildFoodItem({ name: 'Navy beans' });
    await openItemEditor(item, { supplyItems: [item, buildFoodItem()] });
    await typeInto('Name', 'beans');

    await press('Save');

    expect(screen.getByText('Combine with “Beans”?')).toBeOnTheScreen();
  });

  it('adds a batch without touching the first', async () => {
    const services = await openItemEditor(buildFoodItem({ quantity: 2, expiresOn: '2027-06-30' }));

    await press('Add a batch');
    await typeInto('Quantity', '6');
    await press('2 years');

    expect(await saveAndReadItems(services)).toMatchObject([
      { quantity: 2, expiresOn: '2027-06-30' },
      { name: 'Beans', quantity: 6, expiresOn: '2029-01-11' },
    ]);
  });
});
