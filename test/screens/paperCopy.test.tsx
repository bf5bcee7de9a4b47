import { screen } from '@testing-library/react-native';

import { buildContact, buildHousehold, buildMedicalCard } from '../support/builders';
import { openTab, pressControl, pressSystemBack, renderApp } from '../support/renderApp';

async function openPaperCopy(records = {}) {
  const services = await renderApp(records);
  await openTab('Info');
  await pressControl('Paper copy');
  return services;
}

async function printDocument(services) {
  await pressControl('Print or save as PDF');
  return services.printing.printedDocuments[0];
}

it('prints the contacts in their display order', async () => {
  const contacts = [buildContact({ name: 'Ana', sort: 1 }), buildContact({ name: 'Ben', sort: 0 })];
  const services = await openPaperCopy({ contacts });

  const markup = await printDocument(services);

  expect(markup.match(/Ana|Ben/g).slice(0, 2)).toEqual(['Ben', 'Ana']);
});

it('prints the emergency number of the region', async () => {
  const services = await openPaperCopy({ household: buildHousehold({ region: 'germany' }) });

  expect(await printDocument(services)).toContain('>112<');
});

it('omits medical cards by default', async () => {
  const services = await openPaperCopy({ medicalCards: [buildMedicalCard()] });

  expect(await printDocument(services)).not.toContain('Penicillin');
});

it('prints medical cards when chosen', async () => {
  const services = await openPaperCopy({ medicalCards: [buildMedicalCard()] });

  await pressControl(/Medical cards/, 'switch');

  expect(await printDocument(services)).toContain('Penicillin');
});

it('omits wallet cards when they are turned off', async () => {
  const services = await openPaperCopy();

  await pressControl(/Wallet cards/, 'switch');

  expect(await printDocument(services)).not.toContain('Wallet cards');
});

it('reports a rejection of the print service', async () => {
  const services = await openPaperCopy();
  jest.spyOn(services.printing, 'printHtml').mockRejectedValue(new Error('No print spooler'));

  await pressControl('Print or save as PDF');

  expect(screen.getByText(/Printing could not be started/)).toBeOnTheScreen();
});

it('returns to Info on Android Back', async () => {
  await openPaperCopy();

  await pressSystemBack();

  expect(screen.getByRole('heading', { name: 'Info' })).toBeOnTheScreen();
});
