import { fireEvent, screen } from '@testing-library/react-native';

import { buildPowerLoad, buildPowerSource } from '../support/builders';
import {
  advanceTimers,
  openTab,
  pressControl,
  pressSystemBack,
  renderApp,
  typeText,
} from '../support/renderApp';
import { failWrites, readStoredRecords } from '../support/testServices';

const source = buildPowerSource();
const load = buildPowerLoad();

async function openPower(records = {}) {
  const services = await renderApp({ powerSources: [source], powerLoads: [load], ...records });
  await openTab('Power');
  return services;
}

describe('runway', () => {
  it('asks for an essential load when there is none', async () => {
    await openPower({ powerLoads: [] });

    expect(screen.getByRole('button', { name: 'Add an essential load' })).toBeOnTheScreen();
  });

  it('asks for a battery when there is none', async () => {
    await openPower({ powerSources: [] });

    expect(screen.getByText('Add your first battery')).toBeOnTheScreen();
  });

  it('shows the hours with everything on at once', async () => {
    await openPower({
      powerSources: [buildPowerSource({ capacityWh: 74 })],
      powerLoads: [buildPowerLoad({ watts: 40, hoursPerDay: 8 })],
    });

    expect(screen.getByText('1.5 h with everything on at once')).toBeOnTheScreen();
  });

  it('says when the goal is met', async () => {
    await openPower({ powerLoads: [buildPowerLoad({ hoursPerDay: 17 })] });

    expect(screen.getByText('24 h goal met')).toBeOnTheScreen();
  });

  it('names the load that uses the most', async () => {
    await openPower({ powerLoads: [buildPowerLoad({ name: 'Lamp', watts: 5 }), load] });

    expect(screen.getByText('Fridge uses the most')).toBeOnTheScreen();
  });
});

describe('sources', () => {
  it('marks a low battery as worth charging', async () => {
    await openPower({ powerSources: [{ ...source, chargePct: 10 }] });

    expect(screen.getByText('1,000 Wh · worth charging')).toBeOnTheScreen();
  });

  it('changes the charge from the list', async () => {
    await openPower();

    await pressControl(/100% charged/);
    await pressControl('50%', 'radio');
    await pressControl('Save');

    expect(screen.getByText('8.5 h')).toBeOnTheScreen();
  });

  it('adds a preset', async () => {
    const services = await openPower({ powerSources: [] });

    await pressControl('Add a battery');
    await pressControl('Power bank (20,000 mAh)');
    await pressControl('Save');

    expect((await readStoredRecords(services)).powerSources).toMatchObject([{ capacityWh: 74 }]);
  });

  it('converts Ah and volts to Wh', async () => {
    await openPower();
    await pressControl(/^Power station/);

    await pressControl('Ah', 'radio');
    await typeText('Capacity', '100');
    await typeText('Voltage', '12.8');
    await pressControl('Save');

    expect(screen.getByText('1,280 Wh')).toBeOnTheScreen();
  });

  it('corrects a likely mAh value with one tap', async () => {
    await openPower();
    await pressControl(/^Power station/);
    await typeText('Capacity', '20000');

    await pressControl('Use mAh');
    await pressControl('Save');

    expect(screen.getByText('74 Wh')).toBeOnTheScreen();
  });

  it('saves a large Wh value despite the mAh question', async () => {
    await openPower();
    await pressControl(/^Power station/);
    await typeText('Capacity', '13500');
    expect(screen.getByText('Did you mean mAh?')).toBeOnTheScreen();

    await pressControl('Save');

    expect(screen.getByText('13,500 Wh')).toBeOnTheScreen();
  });

  it('shows the capacity limit at the field', async () => {
    await openPower();
    await pressControl(/^Power station/);

    await typeText('Capacity', '200000');
    await pressControl('Save');

    expect(screen.getByText('Enter a capacity of up to 100,000 Wh.')).toBeOnTheScreen();
  });

  it('clears the capacity error when the unit changes to mAh', async () => {
    await openPower();
    await pressControl(/^Power station/);
    await typeText('Capacity', '200000');
    await pressControl('Save');

    await pressControl('Use mAh');

    expect(screen.queryByText(/Enter a capacity/)).toBeNull();
  });

  it('deletes a source after confirmation', async () => {
    const services = await openPower();
    await pressControl(/^Power station/);

    await pressControl('Delete battery');
    await pressControl('Delete');

    expect((await readStoredRecords(services)).powerSources).toEqual([]);
  });

  it('keeps the input when the save fails', async () => {
    const services = await openPower();
    await pressControl(/^Power station/);
    await typeText('Name', 'Garage battery');
    failWrites(services);

    await pressControl('Save');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garage battery');
  });
});

describe('loads', () => {
  it('toggles essential from the list', async () => {
    await openPower();

    await pressControl('Fridge is essential', 'switch');

    expect(screen.getByText(/Nothing is marked essential/)).toBeOnTheScreen();
  });

  it('keeps the switch on when the write fails', async () => {
    const services = await openPower();
    failWrites(services);

    await pressControl('Fridge is essential', 'switch');

    expect(screen.getByRole('switch', { name: 'Fridge is essential' })).toBeChecked();
  });

  it('fills the fields from a preset', async () => {
    await openPower();
    await pressControl('Add a load');

    await pressControl('Laptop');
    await pressControl('Save');

    expect(screen.getByText('60 W · 4 h a day')).toBeOnTheScreen();
  });

  it('reveals the remaining presets', async () => {
    await openPower();
    await pressControl('Add a load');

    await pressControl(/\d+ more/);

    expect(screen.getByRole('button', { name: 'Sump pump' })).toBeOnTheScreen();
  });

  it('tells the user to check the label of a medical device', async () => {
    await openPower();
    await pressControl('Add a load');

    await typeText('Name', 'mobility');
    await pressControl('Mobility scooter charger');

    expect(screen.getByText('Check the label on your device')).toBeOnTheScreen();
  });

  it('previews the runway of an edit', async () => {
    await openPower();
    await pressControl(/^Fridge/);

    await typeText('Watts', '25');

    expect(screen.getByText('Backup power: 17.0 h → 34.0 h')).toBeOnTheScreen();
  });

  it('reads decimal commas', async () => {
    await openPower();
    await pressControl(/^Fridge/);

    await typeText('Watts', '7,5');
    await typeText('Hours a day', ',5');
    await pressControl('Save');

    expect(screen.getByText('7.5 W · 0.5 h a day')).toBeOnTheScreen();
  });

  it('refuses more than 24 hours a day at the field', async () => {
    await openPower();
    await pressControl(/^Fridge/);

    await typeText('Hours a day', '25');
    await pressControl('Save');

    expect(screen.getByText('Enter more than 0 and up to 24 hours.')).toBeOnTheScreen();
  });

  it('adds one load on a double tap of Save', async () => {
    const services = await openPower({ powerLoads: [] });
    await pressControl('Add an essential load');
    await pressControl('Laptop');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await advanceTimers();

    expect((await readStoredRecords(services)).powerLoads).toHaveLength(1);
  });

  it('deletes a load after confirmation', async () => {
    const services = await openPower();
    await pressControl(/^Fridge/);

    await pressControl('Delete load');
    await pressControl('Delete');

    expect((await readStoredRecords(services)).powerLoads).toEqual([]);
  });

  it('asks before Android Back discards an edit', async () => {
    await openPower();
    await pressControl('Add a load');
    await pressControl('Laptop');

    await pressSystemBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
