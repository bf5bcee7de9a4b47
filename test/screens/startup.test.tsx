import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { lightTokens } from '@/theme';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { launchApp, pressControl, renderApp } from '../support/renderApp';
import { createSeededServices, openConnection } from '../support/testServices';

it('hides the splash screen', async () => {
  const services = await renderApp();

  expect(services.systemUi.isSplashScreenHidden).toBe(true);
});

it("sets the root background to the theme's", async () => {
  const services = await renderApp();

  expect(services.systemUi.rootBackground).toBe(lightTokens.colors.background);
});

it('explains a corrupt database and writes nothing', async () => {
  const database = await openConnection(new Uint8Array(4096).fill(0xff));
  const statements = database.startStatementLog();

  await launchApp(createFakeServices({ database }));

  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
  expect(statements.map(({ sql }) => sql)).toEqual(['PRAGMA user_version']);
});

it('explains a newer database and writes nothing', async () => {
  const services = await createSeededServices();
  await services.database.executeQuery('PRAGMA user_version = 99', []);
  const statements = services.database.startStatementLog();

  await launchApp(services);

  expect(screen.getByText('Your data needs a newer Tideover')).toBeOnTheScreen();
  expect(statements.map(({ sql }) => sql)).toEqual(['PRAGMA user_version']);
});

it('opens the app when a retry succeeds', async () => {
  const services = await createSeededServices();
  services.database.failWhen(() => true);
  await launchApp(services);
  services.database.clearFailure();

  await pressControl('Try again');

  expect(screen.getByText('Your household could last')).toBeOnTheScreen();
});

it('renders again after a render error when the user retries', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error('Render failure');
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary onError={() => {}}>
      <FailingScreen />
    </ErrorBoundary>,
  );
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
