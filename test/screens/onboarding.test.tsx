import { screen } from '@testing-library/react-native';

import { createFakeLocale } from '../../dev/fakes/system';
import {
  pressControl,
  pressStepButton,
  pressSystemBack,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/renderApp';
import { failWrites, readStoredRecords } from '../support/testServices';

const US_LOCALE = { languageTag: 'en-US', countryCode: 'US' };

async function openHouseholdStep(deviceLocale = { languageTag: 'en-GB', countryCode: null }) {
  const locale = createFakeLocale();
  locale.setLocale(deviceLocale);
  const services = await renderApp({ household: null }, { locale });
  await pressControl('I understand', 'checkbox');
  await pressControl('Get started');
  return services;
}

async function skipRemainingSteps() {
  await pressStepButton('Next');
  await pressStepButton('Next');
  await pressStepButton('Skip for now');
}

async function openPackStep() {
  const services = await openHouseholdStep();
  await pressControl('More adults');
  await pressStepButton('Next');
  await pressControl('Germany', 'radio');
  await pressStepButton('Next');
  return services;
}

it('does not continue until the disclaimer is acknowledged', async () => {
  await renderApp({ household: null });

  await pressControl('Get started');
  await pressControl('Cancel');

  expect(screen.queryByText('Who lives with you?')).toBeNull();
});

it('requires at least 1 adult', async () => {
  await openHouseholdStep();

  expect(screen.getByRole('button', { name: 'Fewer adults' })).toBeDisabled();
});

it('updates the daily need as a pet weight is typed', async () => {
  await openHouseholdStep();

  await pressControl('Add dog');
  await typeText('Dog weight, optional', '30');

  expect(screen.getByText('5.5 L')).toBeOnTheScreen();
});

it('stays on the household step with a message for an invalid weight', async () => {
  await openHouseholdStep();
  await pressControl('Add cat');
  await typeText('Cat weight, optional', '-4');

  await pressStepButton('Next');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('-4')).toBeOnTheScreen();
});

it('defaults to the US region and US units on a US phone', async () => {
  const services = await openHouseholdStep(US_LOCALE);

  await skipRemainingSteps();

  expect(await readStoredRecords(services)).toMatchObject({
    household: { region: 'us-general' },
    preferences: { unitSystem: 'us' },
  });
});

it('stores a weight in pounds as kilograms', async () => {
  const services = await openHouseholdStep(US_LOCALE);
  await pressControl('Add dog');
  await typeText('Dog weight, optional', '100');

  await skipRemainingSteps();

  expect((await readStoredRecords(services)).household.pets[0].weightKg).toBeCloseTo(45.359);
});

it("previews the pack with this household's targets", async () => {
  await openPackStep();

  expect(screen.getByText('112 L')).toBeOnTheScreen();
});

it('keeps the answers when Android Back returns to an earlier step', async () => {
  await openPackStep();

  await pressSystemBack();
  await pressSystemBack();

  expect(screen.getByText('4,000 kcal')).toBeOnTheScreen();
});

it('stays on the last step and says why when the write fails', async () => {
  const services = await openPackStep();
  failWrites(services);

  await pressStepButton('Use this pack');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
});

it('advances one step on a double tap', async () => {
  await openHouseholdStep();

  await pressStepButton('Next');
  await pressControl('Next');

  expect(screen.getByText('Where do you live?')).toBeOnTheScreen();
});

it('is not shown again after a relaunch', async () => {
  const services = await openPackStep();
  await pressStepButton('Use this pack');

  await relaunchApp(services);

  expect(screen.getByText('Your household could last')).toBeOnTheScreen();
});

it('gives haptic feedback when the checkbox is toggled', async () => {
  const services = await renderApp({ household: null });

  await pressControl('I understand', 'checkbox');

  expect(services.haptics.played).toEqual(['selection']);
});
