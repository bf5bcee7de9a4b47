import { screen } from '@testing-library/react-native';

import { openTab, press, renderApp, typeInto } from '../support/renderApp';

it('acceptance 4: 1000 Wh at 100% runs an essential 50 W load for 17.0 h', async () => {
  await renderApp();
  await openTab('Power');

  await press('Add a battery');
  await typeInto('Name', 'Power station');
  await typeInto('Capacity', '1000');
  await typeInto('Charge', '100');
  await press('Save');
  await press('Add an essential load');
  await typeInto('Name', 'Fridge');
  await typeInto('Watts', '50');
  await typeInto('Hours a day', '24');
  await press('Save');

  expect(screen.getByText('17.0 h')).toBeOnTheScreen();
});
