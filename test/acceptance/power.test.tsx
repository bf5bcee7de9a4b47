import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp, typeText } from '../support/renderApp';

it('acceptance 4: 1000 Wh at 100% runs an essential 50 W load for 17.0 h', async () => {
  await renderApp();
  await openTab('Power');

  await pressControl('Add a battery');
  await typeText('Name', 'Power station');
  await typeText('Capacity', '1000');
  await typeText('Charge', '100');
  await pressControl('Save');
  await pressControl('Add an essential load');
  await typeText('Name', 'Fridge');
  await typeText('Watts', '50');
  await typeText('Hours a day', '24');
  await pressControl('Save');

  expect(screen.getByText('17.0 h')).toBeOnTheScreen();
});
