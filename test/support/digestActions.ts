import { act } from '@testing-library/react-native';

import { buildDigestSettings } from './digestBuilders';
import { advanceTimers, pressControl, renderApp } from './renderApp';

/** Launches the app, by default with the digest on, and opens the digest settings. */
export async function openDigestSettings(records = {}, overrides = {}) {
  const services = await renderApp(
    { digestSettings: buildDigestSettings(), ...records },
    overrides,
  );
  await pressControl('Settings');
  await pressControl(/^Weekly digest/);
  return services;
}

export async function sendTestDigest() {
  await pressControl('Send a test');
  await pressControl('Send');
  await advanceTimers();
}

export async function setConnected(services, isConnected) {
  act(() => services.network.setConnected(isConnected));
  await advanceTimers();
}
