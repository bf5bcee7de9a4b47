import { screen } from '@testing-library/react-native';

import { backgroundAppFor, pressAndWait, renderUnlockedVault } from '../support/renderWithCrypto';
import { SAFE_NOTE } from '../support/vaultSupport';

it('acceptance 9: after 61 s in the background the vault is locked', async () => {
  const services = await renderUnlockedVault([SAFE_NOTE]);
  expect(screen.getByText(SAFE_NOTE.title)).toBeOnTheScreen();

  await backgroundAppFor(services, 61_000);

  expect(screen.getByText('Your vault is locked')).toBeOnTheScreen();
  expect(screen.queryByText(SAFE_NOTE.title, { includeHiddenElements: true })).toBeNull();
});

it('acceptance 9: the note returns only after another biometric unlock', async () => {
  const services = await renderUnlockedVault([SAFE_NOTE]);
  await backgroundAppFor(services, 61_000);

  await pressAndWait('Unlock vault');

  expect(services.authentication.promptCount).toBe(2);
  expect(screen.getByText(SAFE_NOTE.title)).toBeOnTheScreen();
});
