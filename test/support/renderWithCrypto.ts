import { act, fireEvent, screen } from '@testing-library/react-native';

import { createWebCrypto } from '../../dev/fakes/security';
import { launchApp, openTab, pressControl } from './renderApp';
import { createSeededServices } from './testServices';
import { seedVault } from './vaultSupport';

/** Web Crypto runs on Node's thread pool, so advancing fake timers does not complete it. */
const pendingOperations = new Set();

function createTrackedCrypto() {
  const crypto = createWebCrypto();
  const trackMethod =
    (method) =>
    (...args) => {
      const operation = crypto.subtle[method](...args);
      const removeOperation = () => pendingOperations.delete(operation);
      pendingOperations.add(operation);
      operation.then(removeOperation, removeOperation);
      return operation;
    };
  const methods = ['importKey', 'deriveBits', 'encrypt', 'decrypt'];
  return {
    ...crypto,
    subtle: Object.fromEntries(methods.map((method) => [method, trackMethod(method)])),
  };
}

/** Runs `action`, then waits for the cryptography, writes and renders that follow. */
export async function runAndWait(action) {
  await act(async () => {
    action();
    do {
      await Promise.allSettled(pendingOperations);
      await jest.advanceTimersByTimeAsync(0);
    } while (pendingOperations.size > 0);
  });
}

export async function pressAndWait(name) {
  const button = screen.getByRole('button', { name });
  await runAndWait(() => fireEvent.press(button));
}

/** As `renderApp`, for tests that use `runAndWait`. `notes` are saved in the vault. */
export async function renderWithCrypto(records = {}, notes = []) {
  const services = await createSeededServices(records, { crypto: createTrackedCrypto() });
  if (notes.length > 0) await seedVault(services, notes);
  await launchApp(services);
  return services;
}

export async function openVault() {
  await openTab('Info');
  await pressControl(/Vault/);
}

export async function renderLockedVault(notes = []) {
  const services = await renderWithCrypto({}, notes);
  await openVault();
  return services;
}

export async function renderUnlockedVault(notes = []) {
  const services = await renderLockedVault(notes);
  await pressAndWait('Unlock vault');
  return services;
}

export async function backgroundAppFor(services, durationMs) {
  await runAndWait(() => services.appState.setStatus('background'));
  services.clock.advanceBy(durationMs);
  await runAndWait(() => services.appState.setStatus('active'));
}
