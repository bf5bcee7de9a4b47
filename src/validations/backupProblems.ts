import type { z } from 'zod';

import { MAX_BACKUP_BYTES, MAX_SUPPLY_ITEM_COUNT } from '@/domain/limits';
import type { TableName } from '@/types/snapshot';

export const MAX_BACKUP_SIZE_LABEL = `${MAX_BACKUP_BYTES / 1_000_000} MB`;

export const BACKUP_PROBLEMS = {
  tooLarge: `This file is larger than ${MAX_BACKUP_SIZE_LABEL}, the most a backup can be.`,
  foreign:
    'This file is not a Tideover backup. Look for one with a name that starts with “tideover-backup”.',
  damaged: 'This backup is incomplete or damaged. Try copying it to this phone again.',
  newer: 'This backup is from a newer Tideover. Update the app, then try again.',
};

const TABLE_LABELS: Record<TableName, string> = {
  household: 'household details',
  preferences: 'settings',
  supplyItems: 'supplies',
  powerSources: 'power sources',
  powerLoads: 'power loads',
  goBags: 'go-bags',
  bagItems: 'go-bag items',
  contacts: 'contacts',
  medicalCards: 'medical cards',
  routes: 'routes',
  plan: 'household plan',
  outages: 'past outages',
  digestSettings: 'digest settings',
  queuedDigest: 'digest settings',
  reminderLog: 'reminders',
};

/** Describes the first issue of a `backupTablesSchema` error, as the end of a sentence. */
export function describeTableProblem({ issues: [issue] }: z.ZodError): string {
  const tableName = issue?.path[0] as TableName | undefined;
  if (tableName === 'supplyItems' && issue?.code === 'too_big') {
    return `it holds more than ${MAX_SUPPLY_ITEM_COUNT.toLocaleString('en-US')} supply items`;
  }
  return `something in the ${tableName ? TABLE_LABELS[tableName] : 'data'} is missing or not valid`;
}
