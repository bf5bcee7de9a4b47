import { screen } from '@testing-library/react-native';

import { FAMILY_RECORDS } from '../support/backupSupport';
import { openTab, pressControl, pressStepButton, relaunchApp } from '../support/renderApp';
import { openVault, pressAndWait, renderWithCrypto } from '../support/renderWithCrypto';
import { SAFE_NOTE } from '../support/vaultSupport';

async function deleteFamilyData() {
  const services = await renderWithCrypto(FAMILY_RECORDS, [SAFE_NOTE]);
  await pressControl('Settings');
  await pressControl(/Delete all data/);
  await pressControl('Delete everything');
  return services;
}

async function completeOnboarding() {
  await pressControl('Get started');
  await pressControl('I understand');
  await pressStepButton('Next');
  await pressStepButton('Next');
  await pressStepButton('Skip for now');
}

async function openInfoTab(name) {
  await openTab('Info');
  await pressControl(name, 'tab');
}

async function unlockVault() {
  await openVault();
  await pressAndWait('Unlock vault');
}

it('acceptance 12: Delete all data returns to Onboarding', async () => {
  await deleteFamilyData();

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it('acceptance 12: a relaunch after Delete all data starts at Onboarding', async () => {
  await relaunchApp(await deleteFamilyData());

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it.each([
  ['supply', () => openTab('Supplies'), 'Nothing logged yet'],
  ['go-bag', () => openTab('Go-bags'), 'Ready to leave in minutes'],
  ['power', () => openTab('Power'), 'What has to keep running?'],
  ['contact', () => openInfoTab('Contacts'), 'Who would you call?'],
  ['medical card', () => openInfoTab('Medical cards'), 'What should a helper know?'],
  ['route', () => openInfoTab('Routes'), 'Where would you go?'],
  ['vault', unlockVault, 'No notes yet'],
])('acceptance 12: the %s list is empty afterwards', async (_name, openList, emptyTitle) => {
  await deleteFamilyData();
  await completeOnboarding();

  await openList();

  expect(screen.getByText(emptyTitle)).toBeOnTheScreen();
});
