import { screen } from '@testing-library/react-native';

import {
  buildContact,
  buildFoodItem,
  buildHousehold,
  buildMedicalCard,
  buildPlan,
  buildPowerLoad,
  buildPowerSource,
  buildRoute,
  buildWaterItem,
} from '../../support/builders';
import { pressControl } from '../../support/renderApp';
import { renderOutage } from './renderOutage';

it('has a helpful line for each missing part', async () => {
  await renderOutage();

  expect(screen.getByText(/^No plan yet/)).toBeOnTheScreen();
  expect(screen.getByText(/dial your local emergency number/)).toBeOnTheScreen();
  expect(screen.getByText(/^No contacts yet/)).toBeOnTheScreen();
  expect(screen.getByText(/^No routes yet/)).toBeOnTheScreen();
  expect(screen.getByText(/^No medical cards yet/)).toBeOnTheScreen();
  expect(screen.getByText(/^Only what you log/)).toBeOnTheScreen();
});

it('shows the plan', async () => {
  await renderOutage({ records: { plan: buildPlan({ body: 'Fill the bath.' }) } });

  expect(screen.getByText('Fill the bath.')).toBeOnTheScreen();
});

it('opens a long plan in full', async () => {
  await renderOutage({ records: { plan: buildPlan({ body: 'Fill the bath.\n'.repeat(20) }) } });

  await pressControl('Read the whole plan');

  expect(screen.getByText(/Fill the bath/).props.numberOfLines).toBeUndefined();
});

it('dials the emergency number of the region', async () => {
  const { phone } = await renderOutage({
    records: { household: buildHousehold({ region: 'uk' }) },
  });

  await pressControl('Call Emergency');

  expect(phone.dialedUrls).toEqual(['tel:999']);
});

it('lists emergency numbers that share a label', async () => {
  await renderOutage({ records: { household: buildHousehold({ region: 'norway' }) } });

  expect(screen.getAllByText('Other emergency line')).toHaveLength(2);
});

it('lists contacts in their saved order', async () => {
  const contacts = [buildContact({ name: 'Ana', sort: 1 }), buildContact({ name: 'Ben', sort: 0 })];
  await renderOutage({ records: { contacts } });

  const names = screen.getAllByText(/^(Ana|Ben)$/).map((text) => text.props.children);

  expect(names).toEqual(['Ben', 'Ana']);
});

it('reports a dialer failure', async () => {
  const { phone } = await renderOutage({ records: { contacts: [buildContact()] } });
  phone.isAvailable = false;

  await pressControl('Call Grandma');

  expect(screen.getByText(/The call could not be started/)).toBeOnTheScreen();
});

it('opens the message composer with a fixed text', async () => {
  const { phone } = await renderOutage();

  await pressControl('Text that we’re OK');

  expect(phone.composedMessages).toEqual([
    'Our power is out, but we’re OK. We’ll be in touch when we can.',
  ]);
});

it('reports a message composer failure', async () => {
  const { phone } = await renderOutage();
  phone.isAvailable = false;

  await pressControl('Text that we’re OK');

  expect(screen.getByText(/could not open its messages app/)).toBeOnTheScreen();
});

it('opens the steps and the meeting point of a route', async () => {
  await renderOutage({ records: { routes: [buildRoute()] } });

  await pressControl('To the school');

  expect(screen.getByText('Left on Mill Road.')).toBeOnTheScreen();
  expect(screen.getByText('School gate')).toBeOnTheScreen();
});

it('opens a medical card', async () => {
  await renderOutage({ records: { medicalCards: [buildMedicalCard()] } });

  await pressControl('Maya');

  expect(screen.getByText('Penicillin')).toBeOnTheScreen();
});

it('shows how long water, food and power last', async () => {
  await renderOutage({
    records: {
      supplyItems: [buildWaterItem({ quantity: 44 }), buildFoodItem({ quantity: 27 })],
      powerSources: [buildPowerSource()],
      powerLoads: [buildPowerLoad()],
    },
  });

  expect(screen.getByText('4.0 days')).toBeOnTheScreen();
  expect(screen.getByText('2.0 days')).toBeOnTheScreen();
  expect(screen.getByText('17.0 h')).toBeOnTheScreen();
});
