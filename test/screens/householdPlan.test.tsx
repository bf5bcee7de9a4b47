import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlan } from '../support/builders';
import {
  advanceTimers,
  openTab,
  pressControl,
  pressSystemBack,
  relaunchApp,
  renderApp,
  setAppStatus,
  typeText,
} from '../support/renderApp';
import { failWrites, readStoredRecords } from '../support/testServices';

const BODY = 'Meet at the oak.';

async function navigateToPlan() {
  await openTab('Info');
  await pressControl(/^Household plan/);
}

async function openPlan(records = {}) {
  const services = await renderApp(records);
  await navigateToPlan();
  return services;
}

const getInput = () => screen.getByLabelText('Your plan');
const readStoredBody = async (services) => (await readStoredRecords(services)).plan?.body;

it('keeps the text when the app is killed right after typing', async () => {
  const services = await openPlan();
  await typeText('Your plan', BODY);

  await relaunchApp(services);
  await navigateToPlan();

  expect(getInput()).toHaveDisplayValue(BODY);
});

it('stores the last of several quick edits', async () => {
  const services = await openPlan();

  for (const text of ['a', 'ab', 'a', 'ac']) fireEvent.changeText(getInput(), text);
  await advanceTimers();

  expect(await readStoredBody(services)).toBe('ac');
});

it.each([
  ['the Back button', () => pressControl('Back')],
  ['Android Back', pressSystemBack],
])('saves and leaves on %s while a write is pending', async (_title, goBack) => {
  await openPlan();

  fireEvent.changeText(getInput(), BODY);
  await goBack();

  expect(screen.getByRole('button', { name: 'Household plan, Updated today' })).toBeOnTheScreen();
});

it('inserts a prompt as a heading', async () => {
  await openPlan();

  await pressControl('Add heading: Where we meet');

  expect(getInput().props.value).toBe('Where we meet:\n');
});

describe('after a failed write', () => {
  async function typeWithFailingWrites() {
    const services = await openPlan({ plan: buildPlan() });
    failWrites(services);
    await typeText('Your plan', BODY);
    return services;
  }

  it('keeps the text and says that it is not saved', async () => {
    await typeWithFailingWrites();

    expect(getInput()).toHaveDisplayValue(BODY);
    expect(screen.getByText(/Not saved yet.*out of storage/)).toBeOnTheScreen();
  });

  it('asks before leaving', async () => {
    await typeWithFailingWrites();

    await pressSystemBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it.each([
    ['"Try again"', () => pressControl('Try again')],
    ['backgrounding', (services) => setAppStatus(services, 'background')],
    ['leaving', () => pressControl('Back')],
  ])('retries on %s', async (_title, triggerRetry) => {
    const services = await typeWithFailingWrites();
    services.database.clearFailure();

    await triggerRetry(services);

    expect(await readStoredBody(services)).toBe(BODY);
  });
});

describe('with text over the limit', () => {
  const LONG_BODY = 'a'.repeat(20_001);

  async function typeOverLimit() {
    const services = await openPlan({ plan: buildPlan({ body: BODY }) });
    await typeText('Your plan', LONG_BODY);
    return services;
  }

  it('keeps the text and names the limit', async () => {
    await typeOverLimit();

    expect(getInput()).toHaveDisplayValue(LONG_BODY);
    expect(screen.getByText(/Not saved yet.*20,000 characters/)).toBeOnTheScreen();
  });

  it('keeps the stored plan when the text is discarded', async () => {
    const services = await typeOverLimit();

    await pressControl('Back');
    await pressControl('Discard');

    expect(await readStoredBody(services)).toBe(BODY);
  });
});
