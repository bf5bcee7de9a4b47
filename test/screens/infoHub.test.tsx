import { screen } from '@testing-library/react-native';

import { buildContact, buildMedicalCard, buildRoute } from '../support/builders';
import { openTab, pressControl, pressSystemBack, renderApp, typeText } from '../support/renderApp';
import { failWrites, readStoredRecords } from '../support/testServices';

async function openInfoTab(tabName, records = {}) {
  const services = await renderApp(records);
  await openTab('Info');
  await openTab(tabName);
  return services;
}

it.each([
  ['Contacts', 'Who would you call?'],
  ['Medical cards', 'What should a helper know?'],
  ['Routes', 'Where would you go?'],
])('shows the empty state of %s', async (tabName, title) => {
  await openInfoTab(tabName);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

describe('contacts', () => {
  async function fillNewContact(phone = '555 0199') {
    await pressControl('Add contact');
    await typeText('Name', 'Aunt Jo');
    await typeText('Phone', phone);
  }

  it('lists a new contact', async () => {
    await openInfoTab('Contacts');
    await fillNewContact();

    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Call Aunt Jo' })).toBeOnTheScreen();
  });

  it('refuses a phone number without digits', async () => {
    await openInfoTab('Contacts');
    await fillNewContact('ask Mom');

    await pressControl('Save');

    expect(screen.getByText('Enter a phone number, using digits.')).toBeOnTheScreen();
  });

  it('shows what a phone number with letters dials', async () => {
    await openInfoTab('Contacts');

    await fillNewContact('555 0199 ext 7');

    expect(screen.getByText(/this dials 55501997/)).toBeOnTheScreen();
  });

  it('keeps the input after a failed write', async () => {
    const services = await openInfoTab('Contacts');
    await fillNewContact();
    failWrites(services);

    await pressControl('Save');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aunt Jo');
  });

  it('asks before Android Back discards the input', async () => {
    await openInfoTab('Contacts');
    await fillNewContact();

    await pressSystemBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('updates an edited contact', async () => {
    const services = await openInfoTab('Contacts', { contacts: [buildContact()] });
    await pressControl(/^Grandma/);
    await typeText('Phone', '555 0100');

    await pressControl('Save');

    expect((await readStoredRecords(services)).contacts).toMatchObject([{ phone: '555 0100' }]);
  });

  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('answering a deletion with %s leaves %i contacts', async (answer, expectedCount) => {
    const services = await openInfoTab('Contacts', { contacts: [buildContact()] });
    await pressControl(/^Grandma/);
    await pressControl('Delete contact');

    await pressControl(answer);

    expect((await readStoredRecords(services)).contacts).toHaveLength(expectedCount);
  });

  it('reorders contacts', async () => {
    const contacts = [buildContact({ name: 'Ana' }), buildContact({ name: 'Ben' })];
    await openInfoTab('Contacts', { contacts });
    await pressControl('Reorder');

    await pressControl('Move Ben up');
    await pressControl('Done');

    expect(screen.getAllByRole('button', { name: /^Call / })[0]).toHaveAccessibleName('Call Ben');
  });

  it('dials with one tap', async () => {
    const services = await openInfoTab('Contacts', { contacts: [buildContact()] });

    await pressControl('Call Grandma');

    expect(services.phone.dialedUrls).toEqual(['tel:5550142']);
  });

  it('shows the number when the dialer is unavailable', async () => {
    const services = await openInfoTab('Contacts', { contacts: [buildContact()] });
    services.phone.isAvailable = false;

    await pressControl('Call Grandma');

    expect(screen.getByText(/You can dial 555 0142/)).toBeOnTheScreen();
  });
});

describe('medical cards', () => {
  async function openCard(overrides = {}, records = {}) {
    await openInfoTab('Medical cards', { medicalCards: [buildMedicalCard(overrides)], ...records });
    await pressControl(/^Maya/);
  }

  it('stores a new card', async () => {
    const services = await openInfoTab('Medical cards');
    await pressControl('Add medical card');
    await typeText('Person', 'Sam');
    await pressControl('AB-', 'radio');
    await typeText('Allergies', 'Latex');

    await pressControl('Save');

    expect((await readStoredRecords(services)).medicalCards).toMatchObject([
      { person: 'Sam', bloodType: 'AB-', allergies: 'Latex' },
    ]);
  });

  it('shows a blank field as not recorded', async () => {
    await openCard({ allergies: '' });

    expect(screen.getByText('Not recorded')).toBeOnTheScreen();
  });

  it('offers the contacts below the card', async () => {
    await openCard({}, { contacts: [buildContact()] });

    expect(screen.getByRole('button', { name: 'Call Grandma' })).toBeOnTheScreen();
  });

  it('shows an edit in the large view', async () => {
    await openCard();
    await pressControl('Edit medical card');
    await typeText('Conditions', 'Epilepsy');

    await pressControl('Save');

    expect(screen.getByText('Epilepsy')).toBeOnTheScreen();
  });

  it('goes back when the card is deleted', async () => {
    await openCard();
    await pressControl('Edit medical card');
    await pressControl('Delete medical card');

    await pressControl('Delete');

    expect(screen.getByText('What should a helper know?')).toBeOnTheScreen();
  });

  it('returns to the same tab on Android Back', async () => {
    await openCard();

    await pressSystemBack();

    expect(screen.getByRole('tab', { name: 'Medical cards' })).toBeSelected();
  });
});

describe('routes', () => {
  it('shows the steps and the meeting point of a new route', async () => {
    await openInfoTab('Routes');
    await pressControl('Add route');
    await typeText('Name', 'Uphill');
    await typeText('Steps', 'Go north.\nCross the bridge.');
    await typeText('Meeting point', 'Water tower');

    await pressControl('Save');

    expect(screen.getByText('Cross the bridge.')).toBeOnTheScreen();
    expect(screen.getByText('Water tower')).toBeOnTheScreen();
  });

  it('refuses steps over the limit', async () => {
    await openInfoTab('Routes', { routes: [buildRoute()] });
    await pressControl('Edit To the school');
    await typeText('Steps', 'a'.repeat(20_001));

    await pressControl('Save');

    expect(screen.getByText(/20,000 characters or fewer/)).toBeOnTheScreen();
  });

  it('deletes a route after confirmation', async () => {
    const services = await openInfoTab('Routes', { routes: [buildRoute()] });
    await pressControl('Edit To the school');
    await pressControl('Delete route');

    await pressControl('Delete');

    expect((await readStoredRecords(services)).routes).toEqual([]);
  });
});
