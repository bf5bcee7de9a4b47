import type { RowOf, TableName } from '@/types/snapshot';
import type { VaultNote } from '@/types/vault';

import { createRepository, type Repository } from './createRepository';
import * as schema from './schema';

/** One repository for each table of a `Snapshot`. A parent table comes before its children. */
export const repositories: { [Name in TableName]: Repository<RowOf<Name>> } = {
  household: createRepository(schema.household),
  preferences: createRepository(schema.preferences),
  supplyItems: createRepository(schema.supplyItems),
  powerSources: createRepository(schema.powerSources),
  powerLoads: createRepository(schema.powerLoads),
  goBags: createRepository(schema.goBags),
  bagItems: createRepository(schema.bagItems),
  contacts: createRepository(schema.contacts),
  medicalCards: createRepository(schema.medicalCards),
  routes: createRepository(schema.routes),
  plan: createRepository(schema.plan),
  outages: createRepository(schema.outages),
  digestSettings: createRepository(schema.digestSettings),
  queuedDigest: createRepository(schema.queuedDigest),
  reminderLog: createRepository(schema.reminderLog),
};

/** The vault is separate because its rows never enter the store or a backup. */
export const vaultNoteRepository: Repository<VaultNote> = createRepository(schema.vaultNotes);
