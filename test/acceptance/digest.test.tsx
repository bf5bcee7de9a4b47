import { screen } from '@testing-library/react-native';

import {
  buildContact,
  buildFoodItem,
  buildMedicalCard,
  buildSupplyItem,
  buildWaterItem,
} from '../support/builders';
import { openDigestSettings, sendTestDigest, setConnected } from '../support/digestActions';
import { readStoredRecords } from '../support/testServices';

it('acceptance 10: a digest sent in airplane mode is queued', async () => {
  const services = await openDigestSettings();
  await setConnected(services, false);

  await sendTestDigest();

  expect(screen.getByText('Digest queued')).toBeOnTheScreen();
  expect(screen.getByText('It goes out when you’re back online.')).toBeOnTheScreen();
  expect(services.digestSender.requests).toEqual([]);
});

it('acceptance 10: the queued digest is sent once on reconnection and lastSentAt updates', async () => {
  const services = await openDigestSettings();
  await setConnected(services, false);
  await sendTestDigest();

  await setConnected(services, true);

  const { digestSettings } = await readStoredRecords(services);
  expect(services.digestSender.requests).toHaveLength(1);
  expect(digestSettings.lastSentAt).toBe(services.clock.getNow().toISOString());
  expect(screen.getByText(/January 11, 2027 at 10:00/)).toBeOnTheScreen();
});

it('acceptance 11: the preview contains no contact names or medical data', async () => {
  await openDigestSettings({
    contacts: [buildContact({ name: 'Grandma' })],
    medicalCards: [buildMedicalCard({ person: 'Maya', conditions: 'Asthma' })],
    supplyItems: [
      buildWaterItem({ quantity: 110 }),
      buildFoodItem({ quantity: 162 }),
      buildSupplyItem({ name: 'Maya insulin', category: 'medical', quantity: 5, dailyUse: 1 }),
    ],
  });

  const preview = screen.getByText(/^Runway:/);

  expect(preview).toHaveTextContent(/Runs out first: Other supplies/);
  expect(preview).not.toHaveTextContent(/Grandma|Maya|insulin|Asthma|Penicillin|Salbutamol/i);
});
