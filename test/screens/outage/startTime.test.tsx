import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTimers, pressControl, pressSystemBack, typeText } from '../../support/renderApp';
import { failWrites, readStoredRecords } from '../../support/testServices';
import { renderOutage } from './renderOutage';

/** The outage started at the current time, 07:00 on 2027-01-11. */
async function openStartSheet() {
  const services = await renderOutage({ start: '07:00', now: '07:00' });
  await pressControl('Change the start time');
  return services;
}

/** `name` must ignore case: React Native's Button uppercases its title on Android. */
async function pressPickerButton(name) {
  fireEvent.press(within(screen.getByTestId('date-time-picker')).getByRole('button', { name }));
  await advanceTimers();
}

async function pickTime(time) {
  await pressControl('Set a time');
  await typeText('Picker time', time);
  await pressPickerButton(/done/i);
}

async function pickDay(date) {
  await pressControl('Set a day');
  await typeText('Picker date', date);
  await pressPickerButton(/done/i);
}

async function expectStoredStart(services, localTime) {
  const [outage] = (await readStoredRecords(services)).outages;
  expect(outage.startedAt).toBe(new Date(localTime).toISOString());
}

it.each([
  ['30 minutes earlier', '3:30:00'],
  ['1 hour earlier', '3:00:00'],
  ['2 hours earlier', '2:00:00'],
])('shows the fridge timer after "%s" as %s', async (choice, expectedCountdown) => {
  await openStartSheet();

  await pressControl(choice);
  await pressControl('Done');

  expect(screen.getByText(expectedCountdown)).toBeOnTheScreen();
});

it('recalculates both timers for an outage that began overnight', async () => {
  await openStartSheet();

  await pickTime('01:00');
  await pressControl('Done');

  expect(screen.getByText('Check food safety guidance')).toBeOnTheScreen();
  expect(screen.getByText('42:00:00')).toBeOnTheScreen();
});

it('resolves a future time of day to yesterday', async () => {
  await openStartSheet();

  await pickTime('23:00');
  await pressControl('Done');

  expect(screen.getByText('Since 11:00 PM yesterday')).toBeOnTheScreen();
});

it('corrects a mistaken time with a later one', async () => {
  const services = await openStartSheet();
  await pickTime('13:00');

  await pickTime('01:00');

  await expectStoredStart(services, '2027-01-11T01:00');
});

it.each(['2027-01-08', '2027-01-10'])('applies a time to the picked day %s', async (date) => {
  const services = await openStartSheet();
  await pickDay(date);

  await pickTime('02:00');

  await expectStoredStart(services, `${date}T02:00`);
});

it('refuses a future day', async () => {
  const services = await openStartSheet();

  await pickDay('2027-01-12');

  expect(screen.getByText('Choose today or an earlier day.')).toBeOnTheScreen();
  await expectStoredStart(services, '2027-01-11T07:00');
});

it('keeps the start when the picker is canceled', async () => {
  const services = await openStartSheet();
  await pressControl('Set a time');
  await typeText('Picker time', '01:00');

  await pressPickerButton(/cancel/i);

  await expectStoredStart(services, '2027-01-11T07:00');
});

it('undoes every change since the sheet opened', async () => {
  const services = await openStartSheet();
  await pressControl('2 hours earlier');
  await pressControl('30 minutes earlier');

  await pressControl('Undo');

  await expectStoredStart(services, '2027-01-11T07:00');
});

it('reports a failed write', async () => {
  failWrites(await openStartSheet());

  await pressControl('1 hour earlier');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});

it('closes only the sheet on Android Back', async () => {
  await openStartSheet();

  await pressSystemBack();

  expect(screen.getByRole('heading', { name: 'Outage Mode' })).toBeOnTheScreen();
});
