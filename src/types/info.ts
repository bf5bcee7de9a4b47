import type { Timestamp } from './primitives';

export interface Contact {
  id: number;
  name: string;
  relation: string;
  phone: string;
  sort: number;
}

export interface MedicalCard {
  id: number;
  person: string;
  bloodType: string | null;
  allergies: string;
  medications: string;
  conditions: string;
}

export interface EvacuationRoute {
  id: number;
  name: string;
  steps: string;
  meetingPoint: string;
}

export interface Plan {
  id: number;
  body: string;
  updatedAt: Timestamp;
}
