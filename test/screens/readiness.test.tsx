import { screen } from '@testing-library/react-native';

import {
  buildBagItem,
  buildContact,
  buildFoodItem,
  buildGoBag,
  buildMedicalCard,
  buildPlan,
  buildPowerLoad,
  buildPowerSource,
  buildRoute,
  buildWaterItem,
} from '../support/builders';
import { pressControl, pressSystemBack, renderApp } from '../support/renderApp';

const bag = buildGoBag();
const COMPLETE_RECORDS = {
  supplyItems: [buildWaterItem({ quantity: 154 }), buildFoodItem({ quantity: 189 })],
  goBags: [bag],
  bagItems: [buildBagItem({ bagId: bag.id, packed: true })],
  powerSources: [buildPowerSource({ capacityWh: 2000 })],
  powerLoads: [buildPowerLoad()],
  contacts: [buildContact()],
  medicalCards: [buildMedicalCard()],
  routes: [buildRoute()],
  plan: buildPlan(),
};

async function openReadiness(records = {}) {
  await renderApp(records);
  await pressControl(/^Readiness \d+ out of 100/);
}

it('shows the points of each part', async () => {
  await openReadiness({
    ...COMPLETE_RECORDS,
    bagItems: [],
    powerSources: [buildPowerSource()],
    plan: null,
  });

  const labels = screen.getAllByText(/of \d+ points$/).map((label) => label.props.children);

  expect(labels).toEqual([
    '40 of 40 points',
    '0 of 30 points',
    '11 of 15 points',
    '11 of 15 points',
  ]);
});

it.each([
  ['Add water and food', { supplyItems: [] }],
  ['Add more food', { supplyItems: [buildWaterItem({ quantity: 154 })] }],
  ['Start a go-bag', { goBags: [], bagItems: [] }],
  ['Pack 1 more item', { bagItems: [buildBagItem({ bagId: bag.id })] }],
  ['Add an essential load', { powerLoads: [] }],
  ['Charge or add a battery', { powerSources: [] }],
  ['Add a route', { routes: [] }],
])('suggests "%s" as the biggest step', async (step, records) => {
  await openReadiness({ ...COMPLETE_RECORDS, ...records });

  expect(screen.getByText(`Biggest step: ${step}`)).toBeOnTheScreen();
});

it('suggests no step at 100 points', async () => {
  await openReadiness(COMPLETE_RECORDS);

  expect(screen.getByText('All 100 points earned')).toBeOnTheScreen();
});

it.each([
  [/^Water and food/, 'Supplies'],
  [/^Go-bags/, 'Go-bags'],
  [/^Backup power/, 'Power'],
  [/^Key information/, 'Info'],
  [/^Biggest step/, 'Supplies'],
])('opens the screen of %s', async (rowName, tabName) => {
  await openReadiness();

  await pressControl(rowName);

  expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
});

it('returns to the Dashboard on Android Back', async () => {
  await openReadiness();

  await pressSystemBack();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
