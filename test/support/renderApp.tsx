import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { App } from '../../App';
import { FakeDateTimePicker } from '../../dev/fakes/FakeDateTimePicker';
import { createSeededServices } from './testServices';

/** Advances the fake timers, and waits for the promises and renders that follow. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves the fake clock and the timers together. */
export async function advanceTime(services, durationMs) {
  services.clock.advanceBy(durationMs);
  await advanceTimers(durationMs);
}

/** Mounts the app on existing services, as a launch does. */
export async function launchApp(services) {
  render(<App services={services} />);
  await advanceTimers();
  await advanceTimers();
}

export async function relaunchApp(services) {
  screen.unmount();
  await launchApp(services);
}

/** Launches the whole app on fakes and real SQLite. Pass `{ household: null }` for a fresh install. */
export async function renderApp(records = {}, overrides = {}) {
  const services = await createSeededServices(records, {
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  });
  await launchApp(services);
  return services;
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export async function openTab(name) {
  await pressControl(name, 'tab');
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

export async function setAppStatus(services, status) {
  act(() => services.appState.setStatus(status));
  await advanceTimers();
}

/** Android's Back button. Resolves to false when the app leaves the event to the OS. */
export async function pressSystemBack() {
  const isHandled = await act(async () => BackHandler.simulateBackPress());
  await advanceTimers();
  return isHandled;
}

/** Presses a footer button of onboarding, which ignores touches just after a step appears. */
export async function pressStepButton(name) {
  await advanceTimers(300);
  await pressControl(name);
}
