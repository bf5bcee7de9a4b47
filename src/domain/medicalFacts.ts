import type { MedicalCard } from '@/types/info';

/** An empty field is never shown as "None": it may simply not have been filled in. */
export const EMPTY_FACT_TEXT = 'Not recorded';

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

/** "Allergies: Pollen · Blood type: O+" */
export function summarizeMedicalCard(card: MedicalCard): string {
  const recordedFacts = listMedicalFacts(card).filter(({ text }) => text !== '');
  if (recordedFacts.length === 0) return 'Nothing recorded yet';
  return recordedFacts.map(({ label, text }) => `${label}: ${joinLines(text)}`).join(' · ');
}

export function joinLines(text: string): string {
  return text.replace(/\s*\n\s*/g, '; ');
}
