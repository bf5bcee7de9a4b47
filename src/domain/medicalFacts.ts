import type { MedicalCard } from '@/types/info';

/** An empty field is never shown as "None": it may simply not have been filled in. */
export const EMPTY_FACT_TEXT = 'Not recorded';
const SUMMARY_FACT_COUNT = 2;

export interface MedicalFact {
  field: 'allergies' | 'medications' | 'conditions' | 'bloodType';
  label: string;
  /** Trimmed; empty when nothing is recorded. */
  text: string;
}

/** The fields of `card`, most urgent first. */
export function listMedicalFacts(card: MedicalCard): MedicalFact[] {
  return [
    { field: 'allergies', label: 'Allergies', text: card.allergies.trim() },
    { field: 'medications', label: 'Medications', text: card.medications.trim() },
    { field: 'conditions', label: 'Conditions', text: card.conditions.trim() },
    { field: 'bloodType', label: 'Blood type', text: card.bloodType ?? '' },
  ];
}

/** One line for each of the most urgent recorded facts, such as "Allergies: Pollen". */
export function summarizeMedicalCard(card: MedicalCard): string[] {
  const lines = listMedicalFacts(card)
    .filter(({ text }) => text !== '')
    .slice(0, SUMMARY_FACT_COUNT)
    .map(({ label, text }) => `${label}: ${joinLines(text)}`);
  return lines.length > 0 ? lines : ['Nothing recorded yet'];
}

export function joinLines(text: string): string {
  return text.replace(/\s*\n\s*/g, '; ');
}
