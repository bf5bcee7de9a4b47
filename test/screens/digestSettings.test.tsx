import { screen, within } from '@testing-library/react-native';

import { EMPTY_SNAPSHOT } from '@/database/snapshot';

import { buildWaterItem } from '../support/builders';
import { openDigestSettings, sendTestDigest } from '../support/digestActions';
import { advanceTimers, pressControl, pressSystemBack, typeText } from '../support/renderApp';
import { failWrites, readStoredRecords } from '../support/testServices';

const DIGEST_OFF = { digestSettings: EMPTY_SNAPSHOT.digestSettings };

async function openSetup() {
  const services = await openDigestSettings(DIGEST_OFF);
  await pressControl(/Weekly digest/, 'switch');
  return services;
}

async function readDigestSettings(services) {
  return (await readStoredRecords(services)).digestSettings;
}

describe('turning on', () => {
  it('shows the text first', async () => {
    const services = await openSetup();

    expect(within(screen.getByLabelText('Set up the digest')).getByText(/^Runway:/)).toBeVisible();
    expect((await readDigestSettings(services)).enabled).toBe(false);
  });

  it('stores the trimmed address and the weekday', async () => {
    const services = await openSetup();

    await typeText('Email address', ' kim@example.com ');
    await pressControl('Friday', 'radio');
    await pressControl('Turn on');

    expect(await readDigestSettings(services)).toMatchObject({
      enabled: true,
      email: 'kim@example.com',
      weekday: 5,
    });
  });

  it('asks for permission and schedules the prompt', async () => {
    const services = await openSetup();

    await typeText('Email address', 'kim@example.com');
    await pressControl('Turn on');
    await advanceTimers(500);

    expect(services.notifications.scheduled[0]).toMatchObject({
      kind: 'digest',
      fireAt: new Date(2027, 0, 17, 10),
    });
  });

  it('refuses an invalid address', async () => {
    await openSetup();

    await typeText('Email address', 'kim@example');
    await pressControl('Turn on');

    expect(screen.getByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
  });

  it('keeps the address when the write fails', async () => {
    const services = await openSetup();
    failWrites(services);

    await typeText('Email address', 'kim@example.com');
    await pressControl('Turn on');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('kim@example.com')).toBeOnTheScreen();
  });

  it('asks before Android Back discards the address', async () => {
    await openSetup();
    await typeText('Email address', 'kim@example.com');

    await pressSystemBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('changes the weekday', async () => {
  await openDigestSettings();

  await pressControl(/Every Sunday/);
  await pressControl('Wednesday', 'radio');
  await pressControl('Save');

  expect(screen.getByText('Next on January 13')).toBeOnTheScreen();
});

it('turns the digest off', async () => {
  const services = await openDigestSettings();

  await pressControl(/Weekly digest/, 'switch');

  expect((await readDigestSettings(services)).enabled).toBe(false);
});

it('says that email is not set up in a build without a relay URL', async () => {
  await openDigestSettings({}, { digestSender: null });

  expect(screen.getByText('Email is not set up')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a test' })).toBeNull();
});

describe('a test', () => {
  it('sends exactly the previewed text', async () => {
    const services = await openDigestSettings({ supplyItems: [buildWaterItem({ quantity: 44 })] });
    await pressControl('Send a test');
    const previewedText = screen.getByText(/^Runway:/).props.children;

    await pressControl('Send');

    expect(services.digestSender.requests).toMatchObject([{ body: previewedText }]);
  });

  it('sends nothing when cancelled', async () => {
    const services = await openDigestSettings();

    await pressControl('Send a test');
    await pressControl('Cancel');

    expect(services.digestSender.requests).toEqual([]);
  });

  it('shows the reason for a refusal', async () => {
    const services = await openDigestSettings();
    services.digestSender.mode = 'refuse';

    await sendTestDigest();

    expect(screen.getByText('The mail server did not accept this address.')).toBeOnTheScreen();
  });

  it('stays open when it cannot be queued', async () => {
    const services = await openDigestSettings();
    failWrites(services);

    await sendTestDigest();

    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  });
});
