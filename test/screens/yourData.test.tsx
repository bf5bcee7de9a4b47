import { screen } from '@testing-library/react-native';

import { pressControl, pressSystemBack, renderApp } from '../support/renderApp';
import { failWrites, readStoredRecords } from '../support/testServices';

async function requestDeletion() {
  const services = await renderApp();
  await pressControl('Settings');
  await pressControl(/Delete all data/);
  return services;
}

it('says what is stored and what can leave the phone', async () => {
  await renderApp();
  await pressControl('Settings');

  await pressControl(/Your data/);

  expect(screen.getByRole('heading', { name: 'Stored on this phone' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Leaves only when you choose' })).toBeOnTheScreen();
});

describe('Delete all data', () => {
  it('deletes nothing when Android Back closes the confirmation', async () => {
    const services = await requestDeletion();

    await pressSystemBack();

    expect((await readStoredRecords(services)).household).not.toBeNull();
  });

  it('leaves no screen for Android Back to return to', async () => {
    await requestDeletion();

    await pressControl('Delete everything');

    expect(await pressSystemBack()).toBe(false);
  });

  it('reports a failed write', async () => {
    failWrites(await requestDeletion());

    await pressControl('Delete everything');

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
  });

  it('reports a failed cleanup step', async () => {
    const services = await requestDeletion();
    jest.spyOn(services.files, 'deleteCachedFiles').mockRejectedValue(new Error('Rejected'));

    await pressControl('Delete everything');

    expect(screen.getByText(/temporary file may remain/)).toBeOnTheScreen();
  });
});
