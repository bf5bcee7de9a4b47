import { fireEvent, screen } from '@testing-library/react-native';

import { buildFoodItem, buildWaterItem } from '../support/builders';
import {
  advanceTimers,
  openTab,
  pressControl,
  pressSystemBack,
  renderApp,
  typeText,
} from '../support/renderApp';
import { buildPreferences, failWrites, readStoredRecords } from '../support/testServices';

const EXPIRY_LABEL = 'Expiry date (optional)';

async function openWaterEditor(records = {}) {
  const services = await renderApp(records);
  await pressControl('Add water');
  await typeText('Quantity', '44');
  return services;
}

async function openItemEditor(item, records = {}) {
  const services = await renderApp({ supplyItems: [item], ...records });
  await openTab('Supplies');
  await pressControl(new RegExp(`^${item.name}`));
  return services;
}

async function saveAndReadItems(services) {
  await pressControl('Save');
  return (await readStoredRecords(services)).supplyItems;
}

async function applyMultipack() {
  await pressControl('Read it off the label');
  await typeText('Bottles in the pack', '24');
  await typeText('Each bottle (mL)', '500');
  await pressControl('Use this');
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

    await pressControl('Unit: L');
    await pressControl('bottles', 'radio');

    expect(screen.getByText('Not counted yet: add the amount in each')).toBeOnTheScreen();
  });

  it('clears the liters when the category is not water or food', async () => {
    const services = await openWaterEditor();

    await pressControl('Hygiene', 'radio');

    expect(await saveAndReadItems(services)).toMatchObject([
      { category: 'hygiene', litersPerUnit: null },
    ]);
  });

  it('does not count food as water after a change of category', async () => {
    const services = await openWaterEditor();

    await pressControl('Food', 'radio');

    expect(await saveAndReadItems(services)).toMatchObject([
      { category: 'food', litersPerUnit: null },
    ]);
  });

  it('does not carry the calories of a can over to grams', async () => {
    await openItemEditor(buildFoodItem());

    await pressControl('Unit: cans');
    await pressControl('g', 'radio');

    expect(screen.getByText('Not counted yet: add the calories in each')).toBeOnTheScreen();
  });

  it('takes the size of a bottle in fluid ounces with US units', async () => {
    const services = await openWaterEditor({ preferences: buildPreferences({ unitSystem: 'us' }) });

    await pressControl('Unit: gal');
    await pressControl('bottles', 'radio');
    await typeText('Fl oz in each', '16.9');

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
    await pressControl('Add food');
    await typeText('Name', 'flashlight');

    fireEvent(screen.getByLabelText('Name'), 'blur');
    await advanceTimers();

    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  });

  it("suggests the household's own line and joins it", async () => {
    const services = await renderApp({
      supplyItems: [buildFoodItem({ name: 'Plum jam', quantity: 2 })],
    });
    await pressControl('Add food');
    await typeText('Name', 'plu');

    await pressControl(/^Plum jam/);

    expect(await saveAndReadItems(services)).toMatchObject([{ quantity: 3 }]);
  });

  it('marks catalog calories as a typical value', async () => {
    await renderApp();
    await pressControl('Add food');
    await typeText('Name', 'white ri');

    await pressControl(/^White rice/);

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
    await pressControl('Add food');
    await typeText('Name', 'torch');

    await pressControl(/^Flashlight/);

    expect(await saveAndReadItems(services)).toMatchObject([
      { name: 'Flashlight', category: 'light', quantity: 1, catalogKey: 'flashlight' },
    ]);
  });

  it('stores the optional fields', async () => {
    const services = await openWaterEditor();

    await pressControl(/^Target, daily use/);
    await typeText('Target', '60');
    await typeText('Used each day', '1,5');
    await typeText('Storage location', ' Garage ');
    await typeText('Note', 'Blue can');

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
    await typeText('Name', query);
    await pressControl(name);
  }

  it('restores the calories when the category is changed back', async () => {
    await openItemEditor(buildFoodItem({ kcalPerUnit: 412 }));

    await pressControl('Water', 'radio');
    await pressControl('Food', 'radio');

    expect(screen.getByLabelText('Calories each')).toHaveDisplayValue('412');
  });

  it('restores the calories when the unit is changed back', async () => {
    await openItemEditor(buildFoodItem({ kcalPerUnit: 412 }));

    await pressControl('Unit: cans');
    await pressControl('jars', 'radio');
    await pressControl('Unit: jars');
    await pressControl('cans', 'radio');

    expect(screen.getByLabelText('Calories each')).toHaveDisplayValue('412');
  });

  it('says that a new unit also applies to the other batches', async () => {
    const batch = buildFoodItem({ quantity: 7 });
    await openItemEditor(batch, { supplyItems: [batch, buildFoodItem({ quantity: 3 })] });
    await pressControl(/^7 cans/);

    await pressControl('Unit: cans');
    await pressControl('kg', 'radio');

    expect(screen.getByText('Every batch changes to kg')).toBeOnTheScreen();
  });

  it("replaces one suggestion's quantity with that of the next", async () => {
    await renderApp();
    await pressControl('Add food');
    await chooseSuggestion('aa batt', /^AA batteries/);

    await chooseSuggestion('torch', /^Flashlight/);

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1');
  });

  it.each([
    ['items', '500'],
    ['g', '1'],
  ])('after 500 %s and a suggestion in kg has quantity %s', async (unit, expected) => {
    await renderApp();
    await pressControl('Add food');
    await typeText('Quantity', '500');
    await pressControl('Unit: items');
    await pressControl(unit, 'radio');

    await chooseSuggestion('white ri', /^White rice/);

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue(expected);
  });

  it('replaces a suggested quantity with the count of a multipack', async () => {
    await renderApp();
    await pressControl('Add food');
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
    await typeText(EXPIRY_LABEL, '02/2028');

    fireEvent(screen.getByLabelText(EXPIRY_LABEL), 'blur');
    await advanceTimers();

    expect(screen.getByLabelText(EXPIRY_LABEL)).toHaveDisplayValue('February 29, 2028');
  });

  it('takes a date from a chip', async () => {
    const services = await openWaterEditor();

    await pressControl('6 months');

    expect(await saveAndReadItems(services)).toMatchObject([{ expiresOn: '2027-07-11' }]);
  });

  it('takes a date from the picker', async () => {
    const services = await openWaterEditor();

    await pressControl('Pick a date');
    await typeText('Picker date', '2029-05-04');
    await pressControl(/done/i);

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

    await pressControl('Read it off the label');
    await typeText('Bottles in the pack', '24');
    await typeText('Each bottle (fl oz)', '16');

    expect(screen.getByText('3 gal in the pack')).toBeOnTheScreen();
  });

  it('calculates calories from per 100 g and a weight', async () => {
    await openItemEditor(buildFoodItem());

    await pressControl('Read it off the label');
    await typeText('Calories per 100 g', '90');
    await typeText('Weight (g)', '420');
    await pressControl('Use this');

    expect(screen.getByLabelText('Calories each')).toHaveDisplayValue('378');
  });

  it.each([
    ['g', 'Per (g)', '3.2'],
    ['lb', 'Per (g)', '1451.5'],
    ['L', 'Per (mL)', '3200'],
  ])('calculates calories per %s from one portion', async (unit, portionLabel, expected) => {
    await openItemEditor(buildFoodItem({ unit }));

    await pressControl('Read it off the label');
    await typeText('Calories', '160');
    await typeText(portionLabel, '50');
    await pressControl('Use this');

    expect(screen.getByLabelText(`Kcal per ${unit}`)).toHaveDisplayValue(expected);
  });

  it('calculates calories from servings', async () => {
    await openItemEditor(buildFoodItem());

    await pressControl('Read it off the label');
    await pressControl('Per serving', 'tab');
    await typeText('Calories per serving', '110');
    await typeText('Servings in each', '3.5');
    await pressControl('Use this');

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
    await typeText(label, text);

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText(label).props.value).toBe(text);
  });

  it('reveals an invalid field that was collapsed', async () => {
    await openWaterEditor();
    await pressControl(/^Target, daily use/);
    await typeText('Target', 'lots');
    await pressControl(/^Target, daily use/);

    await pressControl('Save');

    expect(screen.getByDisplayValue('lots')).toBeOnTheScreen();
  });

  it('keeps the input and says why when the write fails', async () => {
    failWrites(await openWaterEditor());

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('44');
  });
});

describe('closing and deleting', () => {
  it('asks before Android Back discards edits', async () => {
    await openWaterEditor();

    await pressSystemBack();
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('44');
  });

  it('closes without a question when nothing changed', async () => {
    await openItemEditor(buildFoodItem());

    await pressControl('Close');

    expect(screen.getByRole('heading', { name: 'Supplies' })).toBeOnTheScreen();
  });

  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('after "%s" in the confirmation has %p items', async (answer, expectedCount) => {
    const services = await openItemEditor(buildFoodItem());

    await pressControl('Delete supply');
    await pressControl(answer);

    expect((await readStoredRecords(services)).supplyItems).toHaveLength(expectedCount);
  });

  it('asks before a rename joins another line', async () => {
    const item = buildFoodItem({ name: 'Navy beans' });
    await openItemEditor(item, { supplyItems: [item, buildFoodItem()] });
    await typeText('Name', 'beans');

    await pressControl('Save');

    expect(screen.getByText('Combine with “Beans”?')).toBeOnTheScreen();
  });

  it('adds a batch without touching the first', async () => {
    const services = await openItemEditor(buildFoodItem({ quantity: 2, expiresOn: '2027-06-30' }));

    await pressControl('Add a batch');
    await typeText('Quantity', '6');
    await pressControl('2 years');

    expect(await saveAndReadItems(services)).toMatchObject([
      { quantity: 2, expiresOn: '2027-06-30' },
      { name: 'Beans', quantity: 6, expiresOn: '2029-01-11' },
    ]);
  });
});
