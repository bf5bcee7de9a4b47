import type { Identified } from '@/types/primitives';
import { SINGLETON_ID, type Snapshot, type TableName } from '@/types/snapshot';

import type { Repository } from './createRepository';
import type { Transaction } from './database';
import { repositories } from './repositories';

/** The state before onboarding. A singleton table without a row has the value given here. */
export const EMPTY_SNAPSHOT: Snapshot = {
  household: null,
  preferences: {
    id: SINGLETON_ID,
    unitSystem: 'metric',
    isWeeklyNudgeEnabled: false,
    isExpiryReminderEnabled: false,
    hasOfferedReminders: false,
    lastBackupAt: null,
    shoppingGoalDays: 7,
    acknowledgedMilestoneDays: 0,
  },
  supplyItems: [],
  powerSources: [],
  powerLoads: [],
  goBags: [],
  bagItems: [],
  contacts: [],
  medicalCards: [],
  routes: [],
  plan: null,
  outages: [],
  digestSettings: {
    id: SINGLETON_ID,
    enabled: false,
    email: null,
    weekday: 0,
    lastSentAt: null,
    lastError: null,
    lastPromptedOn: null,
  },
  queuedDigest: null,
  reminderLog: { id: SINGLETON_ID, delivered: [], scheduled: [] },
};

const TABLES = Object.entries(repositories) as [TableName, Repository<Identified>][];

export async function readSnapshot(transaction: Transaction): Promise<Snapshot> {
  const snapshot: Partial<Record<TableName, unknown>> = {};
  for (const [name, repository] of TABLES) {
    const rows = await repository.listRows(transaction);
    const emptyValue = EMPTY_SNAPSHOT[name];
    snapshot[name] = Array.isArray(emptyValue) ? rows : (rows[0] ?? emptyValue);
  }
  return snapshot as Snapshot;
}

/** Replaces the content of every table except the vault. */
export async function replaceSnapshot(transaction: Transaction, snapshot: Snapshot): Promise<void> {
  for (const [name, repository] of TABLES) {
    const value = snapshot[name] ?? [];
    await repository.deleteAllRows(transaction);
    await repository.saveRows(transaction, Array.isArray(value) ? value : [value]);
  }
}
