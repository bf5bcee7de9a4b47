import {
  buildBagItem,
  buildContact,
  buildFoodItem,
  buildGoBag,
  buildMedicalCard,
  buildPlan,
  buildPowerLoad,
  buildPowerSource,
  buildRoute,
  TIMESTAMP,
} from '../../../test/support/builders';
import { buildState } from '../../../test/support/buildState';
import { buildPreferences } from '../../../test/support/testServices';
import { selectNudge } from './nudgeSelectors';

const bag = buildGoBag();
const COMPLETE_RECORDS = {
  contacts: [buildContact()],
  medicalCards: [buildMedicalCard()],
  routes: [buildRoute()],
  plan: buildPlan(),
  goBags: [bag],
  bagItems: [buildBagItem({ bagId: bag.id, packed: true })],
  powerSources: [buildPowerSource()],
  powerLoads: [buildPowerLoad()],
  preferences: buildPreferences({ lastBackupAt: TIMESTAMP }),
};

it.each([
  [
    'expiring stock',
    { supplyItems: [buildFoodItem({ expiresOn: '2027-01-20' })] },
    { name: 'Supplies', params: { filter: 'expiring' } },
  ],
  [
    'expired stock',
    { supplyItems: [buildFoodItem({ expiresOn: '2027-01-01' })] },
    { name: 'Supplies', params: { filter: 'expiring' } },
  ],
  ['no contact', { contacts: [] }, { name: 'InfoHub', params: { tab: 'contacts' } }],
  ['a blank plan', { plan: buildPlan({ body: ' \n' }) }, { name: 'HouseholdPlan' }],
  [
    'an unpacked bag',
    { bagItems: [buildBagItem({ bagId: bag.id })] },
    { name: 'BagDetail', params: { bagId: bag.id } },
  ],
  ['an empty battery', { powerSources: [buildPowerSource({ chargePct: 0 })] }, { name: 'Power' }],
  ['no backup', { preferences: buildPreferences() }, { name: 'Backup' }],
  [
    'an old backup',
    { preferences: buildPreferences({ lastBackupAt: '2026-09-01T12:00:00.000Z' }) },
    { name: 'Backup' },
  ],
  ['no bag', { goBags: [], bagItems: [] }, { name: 'GoBags' }],
  ['no route', { routes: [] }, { name: 'InfoHub', params: { tab: 'routes' } }],
  ['no medical card', { medicalCards: [] }, { name: 'InfoHub', params: { tab: 'medicalCards' } }],
  ['no essential load', { powerLoads: [] }, { name: 'Power' }],
  ['nothing missing', {}, { name: 'PaperCopy' }],
])('leads to the screen for %s', (_case, records, expected) => {
  expect(selectNudge(buildState({ ...COMPLETE_RECORDS, ...records })).destination).toEqual(
    expected,
  );
});

it('prefers expiring stock to a missing contact', () => {
  const state = buildState({ supplyItems: [buildFoodItem({ expiresOn: '2027-01-20' })] });

  expect(selectNudge(state).message).toMatch(/expires within 30 days/);
});
