import { buildMedicalCard } from '../../test/support/builders';
import { summarizeMedicalCard } from './medicalFacts';

const EMPTY_FIELDS = { bloodType: null, allergies: ' ', medications: '', conditions: '' };

it('summarizes only the recorded facts, one per line', () => {
  const card = buildMedicalCard({ ...EMPTY_FIELDS, allergies: 'Nuts\n\nLatex', bloodType: 'A-' });

  expect(summarizeMedicalCard(card)).toEqual(['Allergies: Nuts; Latex', 'Blood type: A-']);
});

it('summarizes at most two facts', () => {
  const card = buildMedicalCard({ allergies: 'Nuts', medications: 'Insulin', bloodType: 'A-' });

  expect(summarizeMedicalCard(card)).toEqual(['Allergies: Nuts', 'Medications: Insulin']);
});

it('summarizes a card without facts', () => {
  expect(summarizeMedicalCard(buildMedicalCard(EMPTY_FIELDS))).toEqual(['Nothing recorded yet']);
});
