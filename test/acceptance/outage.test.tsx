import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/renderApp';

it('acceptance 7: Outage Mode starts the timers at 4:00:00 and 48:00:00', async () => {
  await renderApp();

  await pressControl(/^Outage Mode/);

  expect(screen.getByText('4:00:00')).toBeOnTheScreen();
  expect(screen.getByText('48:00:00')).toBeOnTheScreen();
});

it('acceptance 7: one fridge opening takes 15 minutes off the fridge timer only', async () => {
  await renderApp();
  await pressControl(/^Outage Mode/);

  await pressControl('I opened the fridge');

  expect(screen.getByText('3:45:00')).toBeOnTheScreen();
  expect(screen.getByText('48:00:00')).toBeOnTheScreen();
});

it('acceptance 8: the flashlight is a full white screen at maximum brightness', async () => {
  const services = await renderApp();
  await pressControl(/^Outage Mode/);

  await pressControl('Flashlight');

  expect(screen.getByRole('button', { name: 'Turn off the flashlight' })).toHaveStyle({
    flex: 1,
    backgroundColor: '#FFFFFF',
  });
  expect(services.brightness.level).toBe(1);
});
