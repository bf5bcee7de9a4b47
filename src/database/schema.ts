import { customType, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BagTemplateKey } from '@/types/bags';
import type { Pet } from '@/types/household';
import type { GoalDays, UnitSystem } from '@/types/preferences';
import type { Reminder } from '@/types/reminders';
import type { SupplyCategory } from '@/types/supplies';

// Drizzle's blob() column needs the global Buffer, which Hermes lacks.
const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

// Tables with many rows use AUTOINCREMENT, so a stale id never refers to a newer row.

export const household = sqliteTable('household', {
  id: integer().primaryKey(),
  adults: integer().notNull(),
  children: integer().notNull(),
  pets: text({ mode: 'json' }).$type<Pet[]>().notNull(),
  region: text().notNull(),
  createdAt: text().notNull(),
});

export const preferences = sqliteTable('preferences', {
  id: integer().primaryKey(),
  unitSystem: text().$type<UnitSystem>().notNull(),
  isWeeklyNudgeEnabled: integer({ mode: 'boolean' }).notNull(),
  isExpiryReminderEnabled: integer({ mode: 'boolean' }).notNull(),
  hasOfferedReminders: integer({ mode: 'boolean' }).notNull(),
  lastBackupAt: text(),
  shoppingGoalDays: integer().$type<GoalDays>().notNull(),
  acknowledgedMilestoneDays: integer().notNull(),
});

export const supplyItems = sqliteTable('supply_items', {
  id: integer().primaryKey({ autoIncrement: true }),
  name: text().notNull(),
  category: text().$type<SupplyCategory>().notNull(),
  quantity: real().notNull(),
  unit: text().notNull(),
  litersPerUnit: real(),
  kcalPerUnit: real(),
  expiresOn: text(),
  targetQty: real(),
  hasCustomTarget: integer({ mode: 'boolean' }).notNull(),
  fromPack: integer({ mode: 'boolean' }).notNull(),
  catalogKey: text(),
  dailyUse: real(),
  storageLocation: text(),
  note: text(),
  updatedAt: text().notNull(),
});

export const powerSources = sqliteTable('power_sources', {
  id: integer().primaryKey({ autoIncrement: true }),
  name: text().notNull(),
  capacityWh: real().notNull(),
  chargePct: integer().notNull(),
});

export const powerLoads = sqliteTable('power_loads', {
  id: integer().primaryKey({ autoIncrement: true }),
  name: text().notNull(),
  watts: real().notNull(),
  hoursPerDay: real().notNull(),
  essential: integer({ mode: 'boolean' }).notNull(),
});

export const goBags = sqliteTable('go_bags', {
  id: integer().primaryKey({ autoIncrement: true }),
  name: text().notNull(),
  template: text().$type<BagTemplateKey>().notNull(),
  createdAt: text().notNull(),
});

export const bagItems = sqliteTable(
  'bag_items',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    bagId: integer()
      .notNull()
      .references(() => goBags.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    qty: integer().notNull(),
    packed: integer({ mode: 'boolean' }).notNull(),
    sort: integer().notNull(),
  },
  (table) => [index('bag_items_bag_id').on(table.bagId)],
);

export const contacts = sqliteTable('contacts', {
  id: integer().primaryKey({ autoIncrement: true }),
  name: text().notNull(),
  relation: text().notNull(),
  phone: text().notNull(),
  sort: integer().notNull(),
});

export const medicalCards = sqliteTable('medical_cards', {
  id: integer().primaryKey({ autoIncrement: true }),
  person: text().notNull(),
  bloodType: text(),
  allergies: text().notNull(),
  medications: text().notNull(),
  conditions: text().notNull(),
});

export const routes = sqliteTable('routes', {
  id: integer().primaryKey({ autoIncrement: true }),
  name: text().notNull(),
  steps: text().notNull(),
  meetingPoint: text().notNull(),
});

export const plan = sqliteTable('plan', {
  id: integer().primaryKey(),
  body: text().notNull(),
  updatedAt: text().notNull(),
});

export const vaultNotes = sqliteTable('vault_notes', {
  id: integer().primaryKey({ autoIncrement: true }),
  cipherBody: bytes().notNull(),
  iv: bytes().notNull(),
  updatedAt: text().notNull(),
});

export const outages = sqliteTable('outages', {
  id: integer().primaryKey({ autoIncrement: true }),
  startedAt: text().notNull(),
  endedAt: text(),
  fridgeOpenedCount: integer().notNull(),
  isFreezerFull: integer({ mode: 'boolean' }).notNull(),
});

export const digestSettings = sqliteTable('digest_settings', {
  id: integer().primaryKey(),
  enabled: integer({ mode: 'boolean' }).notNull(),
  email: text(),
  weekday: integer().notNull(),
  lastSentAt: text(),
  lastError: text(),
  lastPromptedOn: text(),
});

export const queuedDigest = sqliteTable('queued_digest', {
  id: integer().primaryKey(),
  recipient: text().notNull(),
  body: text().notNull(),
  idempotencyKey: text().notNull(),
  attemptCount: integer().notNull(),
  queuedAt: text().notNull(),
});

export const reminderLog = sqliteTable('reminder_log', {
  id: integer().primaryKey(),
  delivered: text({ mode: 'json' }).$type<Reminder[]>().notNull(),
  scheduled: text({ mode: 'json' }).$type<Reminder[]>().notNull(),
});
