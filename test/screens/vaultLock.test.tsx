import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  advanceTimers,
  pressControl,
  pressSystemBack,
  relaunchApp,
  setAppStatus,
} from '../support/renderApp';
import {
  backgroundAppFor,
  openVault,
  pressAndWait,
  renderLockedVault,
  renderUnlockedVault,
  renderWithCrypto,
  runAndWait,
} from '../support/renderWithCrypto';
import { readVaultContents, readVaultRows, SAFE_NOTE } from '../support/vaultSupport';

const LOCKED_TITLE = 'Your vault is locked';
const NO_DEVICE_LOCK_TITLE = 'Set up a screen lock first';

describe('unlocking', () => {
  it('does not read the key while the prompt is open', async () => {
    const services = await renderLockedVault([SAFE_NOTE]);
    const readKey = jest.spyOn(services.keyStorage, 'readKey');
    services.authentication.setNextResult('pending');

    await pressAndWait('Unlock vault');

    expect(screen.getByText('Checking that it is you')).toBeOnTheScreen();
    expect(readKey).not.toHaveBeenCalled();
  });

  it('opens one prompt for a double tap', async () => {
    const services = await renderLockedVault();
    services.authentication.setNextResult('pending');

    await pressAndWait('Unlock vault');
    await pressAndWait('Unlocking');

    expect(services.authentication.promptCount).toBe(1);
  });

  it('ignores the app status changes that a long prompt causes', async () => {
    const services = await renderLockedVault([SAFE_NOTE]);
    services.authentication.setNextResult('pending');
    await pressAndWait('Unlock vault');
    await setAppStatus(services, 'background');
    services.clock.advanceBy(90_000);

    await runAndWait(() => services.authentication.resolvePrompt('success'));
    await setAppStatus(services, 'active');

    expect(screen.getByText(SAFE_NOTE.title)).toBeOnTheScreen();
  });

  it('does not read the key when the user leaves during the prompt', async () => {
    const services = await renderLockedVault([SAFE_NOTE]);
    const readKey = jest.spyOn(services.keyStorage, 'readKey');
    services.authentication.setNextResult('pending');
    await pressAndWait('Unlock vault');

    await pressSystemBack();
    await runAndWait(() => services.authentication.resolvePrompt('success'));

    expect(readKey).not.toHaveBeenCalled();
  });

  it.each([
    ['cancelled', 'Your vault is still locked'],
    ['lockedOut', 'Too many tries for now'],
    ['failed', 'The vault could not be unlocked'],
  ])('explains the result %s and succeeds on a retry', async (result, expectedTitle) => {
    const services = await renderLockedVault([SAFE_NOTE]);
    services.authentication.setNextResult(result);

    await pressAndWait('Unlock vault');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    await pressAndWait('Try again');

    expect(screen.getByText(SAFE_NOTE.title)).toBeOnTheScreen();
  });

  it.each([
    ['authentication', 'hasDeviceLock'],
    ['authentication', 'authenticate'],
    ['keyStorage', 'readKey'],
    ['screenPrivacy', 'enableProtection'],
  ])('loses nothing when %s.%s rejects', async (serviceName, method) => {
    const services = await renderLockedVault([SAFE_NOTE]);
    jest.spyOn(services[serviceName], method).mockRejectedValueOnce(new Error('Rejected'));

    await pressAndWait('Unlock vault');
    await pressAndWait('Try again');

    expect(screen.getByText(SAFE_NOTE.title)).toBeOnTheScreen();
  });
});

describe('locking', () => {
  it('stays open after 59 s in the background', async () => {
    const services = await renderUnlockedVault([SAFE_NOTE]);

    await backgroundAppFor(services, 59_000);

    expect(screen.getByText(SAFE_NOTE.title)).toBeOnTheScreen();
  });

  it('times each background period separately', async () => {
    const services = await renderUnlockedVault([SAFE_NOTE]);

    await backgroundAppFor(services, 40_000);
    await backgroundAppFor(services, 40_000);

    expect(screen.getByText(SAFE_NOTE.title)).toBeOnTheScreen();
  });

  it('locks after 60 s without prompting by itself', async () => {
    const services = await renderUnlockedVault([SAFE_NOTE]);

    await backgroundAppFor(services, 60_000);

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
    expect(services.authentication.promptCount).toBe(1);
  });

  it('locks when the clock was set back', async () => {
    const services = await renderUnlockedVault([SAFE_NOTE]);
    await setAppStatus(services, 'background');

    services.clock.setNow(new Date(2027, 0, 11, 9));
    await setAppStatus(services, 'active');

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });

  it('is locked after a cold start', async () => {
    const services = await renderUnlockedVault([SAFE_NOTE]);

    await relaunchApp(services);
    await openVault();

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });

  it('locks on "Lock now"', async () => {
    await renderUnlockedVault([SAFE_NOTE]);

    await pressControl('Lock now');

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });

  it('locks on Android Back', async () => {
    await renderUnlockedVault([SAFE_NOTE]);

    await pressSystemBack();
    await pressControl(/Vault/);

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });

  it('locks when a notification opens another screen', async () => {
    const services = await renderUnlockedVault([SAFE_NOTE]);

    await runAndWait(() => services.notifications.pressNotification('expiry'));

    expect(screen.queryByText(SAFE_NOTE.title, { includeHiddenElements: true })).toBeNull();
  });
});

describe('concealment', () => {
  it('protects the screen while unlocked', async () => {
    const services = await renderUnlockedVault([SAFE_NOTE]);

    expect(services.screenPrivacy.isProtected).toBe(true);
  });

  it('keeps the protection until an overlay has faded out', async () => {
    const services = await renderUnlockedVault([SAFE_NOTE]);
    await pressControl('Lock now');

    await advanceTimers(140);
    expect(services.screenPrivacy.isProtected).toBe(true);
    await advanceTimers(1000);

    expect(services.screenPrivacy.isProtected).toBe(false);
  });

  it('keeps the protection when an unlock follows a lock at once', async () => {
    const services = await renderUnlockedVault([SAFE_NOTE]);
    await pressControl('Lock now');

    await pressAndWait('Unlock vault');
    await advanceTimers(1000);

    expect(services.screenPrivacy.isProtected).toBe(true);
  });

  it('hides the list in the app switcher', async () => {
    const services = await renderUnlockedVault([SAFE_NOTE]);

    await setAppStatus(services, 'inactive');

    expect(screen.getByText(SAFE_NOTE.title, { includeHiddenElements: true })).not.toBeVisible();
  });

  it('hides the open editor until the resume check has passed', async () => {
    const services = await renderUnlockedVault([SAFE_NOTE]);
    await pressControl(/Safe combination/);
    await setAppStatus(services, 'background');
    let resolveLockCheck;
    const lockCheck = new Promise((resolve) => (resolveLockCheck = resolve));
    jest.spyOn(services.authentication, 'hasDeviceLock').mockReturnValue(lockCheck);

    await setAppStatus(services, 'active');
    expect(screen.queryByDisplayValue(SAFE_NOTE.body)).toBeNull();
    await act(async () => resolveLockCheck(true));

    expect(screen.getByDisplayValue(SAFE_NOTE.body)).toBeVisible();
  });
});

describe('without a device lock', () => {
  async function openWithoutDeviceLock() {
    const services = await renderWithCrypto();
    services.authentication.setDeviceLock(false);
    await openVault();
    return services;
  }

  it('explains how to set one up on this platform', async () => {
    await openWithoutDeviceLock();

    const expectedStep = Platform.OS === 'ios' ? /Turn Passcode On/ : /PIN, pattern or password/;
    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });

  it('stays closed', async () => {
    await openWithoutDeviceLock();

    await pressAndWait('Check again');

    expect(screen.getByText(NO_DEVICE_LOCK_TITLE)).toBeOnTheScreen();
  });

  it('offers to unlock on return from setting one up', async () => {
    const services = await openWithoutDeviceLock();

    services.authentication.setDeviceLock(true);
    await backgroundAppFor(services, 30_000);

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });

  it('deletes the key at launch', async () => {
    const services = await renderWithCrypto({}, [SAFE_NOTE]);
    services.authentication.setDeviceLock(false);

    await relaunchApp(services);

    expect(services.keyStorage.key).toBeNull();
  });

  it('deletes the key on resume', async () => {
    const services = await renderWithCrypto({}, [SAFE_NOTE]);
    services.authentication.setDeviceLock(false);

    await backgroundAppFor(services, 1000);

    expect(services.keyStorage.key).toBeNull();
  });

  it('deletes the key before unlocking', async () => {
    const services = await renderLockedVault([SAFE_NOTE]);
    services.authentication.setDeviceLock(false);

    await pressAndWait('Unlock vault');

    expect(services.keyStorage.key).toBeNull();
  });

  it('closes an unlocked vault on resume', async () => {
    const services = await renderUnlockedVault([SAFE_NOTE]);
    services.authentication.setDeviceLock(false);

    await backgroundAppFor(services, 1000);

    expect(screen.getByText(NO_DEVICE_LOCK_TITLE)).toBeOnTheScreen();
  });
});

it('locks and deletes nothing when the resume check throws', async () => {
  const services = await renderUnlockedVault([SAFE_NOTE]);
  jest.spyOn(services.authentication, 'hasDeviceLock').mockRejectedValue(new Error('Rejected'));

  await backgroundAppFor(services, 1000);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(await readVaultContents(services)).toEqual([SAFE_NOTE]);
});

describe('with an invalidated key', () => {
  async function requestReset() {
    const services = await renderLockedVault([SAFE_NOTE]);
    services.keyStorage.key = null;
    await pressAndWait('Unlock vault');
    await pressControl('Reset vault');
    return services;
  }

  it('keeps the notes when the reset is cancelled', async () => {
    const services = await requestReset();

    await pressControl('Cancel');

    expect(await readVaultRows(services)).toHaveLength(1);
  });

  it('starts empty after a confirmed reset', async () => {
    await requestReset();

    await pressControl('Delete notes and reset');
    await pressAndWait('Unlock vault');

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });
});
