import { screen } from '@testing-library/react-native';

import { buildOutage, buildPowerLoad, buildPowerSource } from '../../support/builders';
import { renderApp } from '../../support/renderApp';

it('shows the hours with everything on beside the daily average', async () => {
  await renderApp({
    outages: [buildOutage()],
    powerSources: [buildPowerSource({ capacityWh: 74 })],
    powerLoads: [buildPowerLoad({ watts: 40, hoursPerDay: 8 })],
  });

  expect(screen.getByText(/your batteries last 1.5 h/)).toBeOnTheScreen();
});
