import { getNextSort, moveRow, type MoveDirection } from '@/domain/ordering';
import type { Contact, EvacuationRoute, MedicalCard } from '@/types/info';
import type { Draft } from '@/types/primitives';

import { commitChanges } from '../commitChanges';
import type { AsyncThunk } from '../store';

/** A new contact is appended; an existing one keeps its position. */
export function saveContact(draft: Draft<Omit<Contact, 'sort'>>): AsyncThunk<Contact> {
  return commitChanges((unit) => {
    const { contacts } = unit.records;
    const sort = contacts.find(({ id }) => id === draft.id)?.sort ?? getNextSort(contacts);
    return unit.saveRow('contacts', { ...draft, sort });
  });
}

export function moveContact(id: number, direction: MoveDirection): AsyncThunk {
  return commitChanges(async (unit) => {
    await unit.saveRows('contacts', moveRow(unit.records.contacts, id, direction));
  });
}

export function deleteContact(id: number): AsyncThunk {
  return commitChanges((unit) => unit.deleteRows('contacts', [id]));
}

export function saveMedicalCard(draft: Draft<MedicalCard>): AsyncThunk<MedicalCard> {
  return commitChanges((unit) => unit.saveRow('medicalCards', draft));
}

export function deleteMedicalCard(id: number): AsyncThunk {
  return commitChanges((unit) => unit.deleteRows('medicalCards', [id]));
}

export function saveRoute(draft: Draft<EvacuationRoute>): AsyncThunk<EvacuationRoute> {
  return commitChanges((unit) => unit.saveRow('routes', draft));
}

export function deleteRoute(id: number): AsyncThunk {
  return commitChanges((unit) => unit.deleteRows('routes', [id]));
}

export function savePlan(body: string): AsyncThunk {
  return commitChanges(async (unit) => {
    if (body === (unit.records.plan?.body ?? '')) return;
    await unit.saveSingleton('plan', { body, updatedAt: unit.now });
  });
}
