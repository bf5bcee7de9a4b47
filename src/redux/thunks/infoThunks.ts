import { getNextSort, moveRow, type MoveDirection } from '@/domain/ordering';
import type { Contact, EvacuationRoute, MedicalCard } from '@/types/info';
import type { Draft } from '@/types/primitives';

import { commitChanges } from '../commitChanges';
import type { AsyncThunk } from '../store';

/** A new contact is appended; an existing one keeps its position. */
export function saveContact(draft: Draft<Omit<Contact, 'sort'>>): AsyncThunk<Contact> {
  return commitChanges((unitOfWork) => {
    const { contacts } = unitOfWork.records;
    const sort = contacts.find(({ id }) => id === draft.id)?.sort ?? getNextSort(contacts);
    return unitOfWork.saveRow('contacts', { ...draft, sort });
  });
}

export function moveContact(id: number, direction: MoveDirection): AsyncThunk {
  return commitChanges(async (unitOfWork) => {
    await unitOfWork.saveRows('contacts', moveRow(unitOfWork.records.contacts, id, direction));
  });
}

export function deleteContact(id: number): AsyncThunk {
  return commitChanges((unitOfWork) => unitOfWork.deleteRows('contacts', [id]));
}

export function saveMedicalCard(draft: Draft<MedicalCard>): AsyncThunk<MedicalCard> {
  return commitChanges((unitOfWork) => unitOfWork.saveRow('medicalCards', draft));
}

export function deleteMedicalCard(id: number): AsyncThunk {
  return commitChanges((unitOfWork) => unitOfWork.deleteRows('medicalCards', [id]));
}

export function saveRoute(draft: Draft<EvacuationRoute>): AsyncThunk<EvacuationRoute> {
  return commitChanges((unitOfWork) => unitOfWork.saveRow('routes', draft));
}

export function deleteRoute(id: number): AsyncThunk {
  return commitChanges((unitOfWork) => unitOfWork.deleteRows('routes', [id]));
}

export function savePlan(body: string): AsyncThunk {
  return commitChanges(async (unitOfWork) => {
    if (body === (unitOfWork.records.plan?.body ?? '')) return;
    await unitOfWork.saveSingleton('plan', { body, updatedAt: unitOfWork.now });
  });
}
