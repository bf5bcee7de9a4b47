import { z } from 'zod';

import { MAX_SUPPLY_ITEM_COUNT } from '@/domain/limits';
import { GOAL_DAYS, UNIT_SYSTEMS } from '@/types/preferences';
import type { Identified } from '@/types/primitives';
import { SINGLETON_ID, type Snapshot } from '@/types/snapshot';

import { bagItemSchema, goBagSchema } from './bags';
import { calendarDateSchema, freeTextSchema, timestampSchema } from './fields';
import { householdSchema } from './household';
import { contactSchema, medicalCardSchema, planSchema, routeSchema } from './info';
import { powerLoadSchema, powerSourceSchema } from './power';
import { supplyFieldsSchema } from './supply';

/** Tables that describe the exporting phone. A backup holds them, and a restore ignores them. */
type DeviceTableName = 'queuedDigest' | 'reminderLog';

export type BackupTables = Omit<Snapshot, DeviceTableName> &
  Partial<Record<DeviceTableName, unknown>>;

// A 32-bit id leaves AUTOINCREMENT room within JavaScript's safe integers.
const rowId = { id: z.int32().positive() };
const singletonId = { id: z.literal(SINGLETON_ID) };

/** Stops at the first invalid row, so that a large invalid file does not collect an issue a row. */
function createTableSchema<Row extends Identified>(
  rowSchema: z.ZodType<Row>,
  maxRowCount = Infinity,
): z.ZodType<Row[]> {
  return z
    .array(z.unknown())
    .max(maxRowCount)
    .transform((values, context) => {
      const rowsById = new Map<number, Row>();
      for (const [index, value] of values.entries()) {
        const { data: row } = rowSchema.safeParse(value);
        if (!row || rowsById.has(row.id)) {
          context.addIssue({ code: 'custom', path: [index], message: 'Invalid or duplicate row' });
          return z.NEVER;
        }
        rowsById.set(row.id, row);
      }
      return [...rowsById.values()];
    });
}

const preferencesSchema = z.object({
  ...singletonId,
  unitSystem: z.enum(UNIT_SYSTEMS),
  isWeeklyNudgeEnabled: z.boolean(),
  isExpiryReminderEnabled: z.boolean(),
  hasOfferedReminders: z.boolean(),
  lastBackupAt: timestampSchema.nullable(),
  shoppingGoalDays: z.literal(GOAL_DAYS),
  acknowledgedMilestoneDays: z.int32().nonnegative(),
});

const outageSchema = z.object({
  ...rowId,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  fridgeOpenedCount: z.int32().nonnegative(),
  isFreezerFull: z.boolean(),
});

const digestSettingsSchema = z.object({
  ...singletonId,
  enabled: z.boolean(),
  email: freeTextSchema.nullable(),
  weekday: z.int().min(0).max(6),
  lastSentAt: timestampSchema.nullable(),
  lastError: z.string().nullable(),
  lastPromptedOn: calendarDateSchema.nullable(),
});

export const backupTablesSchema = z
  .object({
    household: householdSchema.extend(singletonId),
    preferences: preferencesSchema,
    supplyItems: createTableSchema(
      supplyFieldsSchema.extend({ ...rowId, updatedAt: timestampSchema }),
      MAX_SUPPLY_ITEM_COUNT,
    ),
    powerSources: createTableSchema(powerSourceSchema.extend(rowId)),
    powerLoads: createTableSchema(powerLoadSchema.extend(rowId)),
    goBags: createTableSchema(goBagSchema.extend(rowId)),
    bagItems: createTableSchema(bagItemSchema.extend(rowId)),
    contacts: createTableSchema(contactSchema.extend(rowId)),
    medicalCards: createTableSchema(medicalCardSchema.extend(rowId)),
    routes: createTableSchema(routeSchema.extend(rowId)),
    plan: planSchema.extend(singletonId).nullable(),
    outages: createTableSchema(outageSchema),
    digestSettings: digestSettingsSchema,
    queuedDigest: z.unknown().optional(),
    reminderLog: z.unknown().optional(),
  })
  .superRefine(({ goBags, bagItems }, context) => {
    const bagIds = new Set(goBags.map((bag) => bag.id));
    const index = bagItems.findIndex((item) => !bagIds.has(item.bagId));
    if (index < 0) return;
    context.addIssue({ code: 'custom', path: ['bagItems', index], message: 'Unknown bagId' });
  }) satisfies z.ZodType<BackupTables>;
