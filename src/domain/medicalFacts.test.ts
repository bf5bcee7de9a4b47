import { buildMedicalCard } from '../../test/support/builders';
import { summarizeMedicalCard } from './medicalFacts';

const EMPTY_FIELDS = { bloodType: null, allergies: ' ', medications: '', conditions: '' };

it('summarizes only the recorded facts, on one line', () => {
  const card = buildMedicalCard({ ...EMPTY_FIELDS, allergies: 'Nuts\n\nLatex', bloodType: 'A-' });

  expect(summarizeMedicalCard(card)).toBe('Allergies: Nuts; Latex · Blood type: A-');
});

it('summarizes a card without facts', () => {
  expect(summarizeMedicalCard(buildMedicalCard(EMPTY_FIELDS))).toBe('Nothing recorded yet');
});
