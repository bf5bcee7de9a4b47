import type { BagItem, GoBag } from './bags';
import type { DigestSettings, QueuedDigest } from './digest';
import type { Household } from './household';
import type { Contact, EvacuationRoute, MedicalCard, Plan } from './info';
import type { Outage } from './outage';
import type { PowerLoad, PowerSource } from './power';
import type { Preferences } from './preferences';
import type { ReminderLog } from './reminders';
import type { SupplyItem } from './supplies';

/** The row type of each table that holds any number of rows. */
export interface ListRows {
  supplyItems: SupplyItem;
  powerSources: PowerSource;
  powerLoads: PowerLoad;
  goBags: GoBag;
  bagItems: BagItem;
  contacts: Contact;
  medicalCards: MedicalCard;
  routes: EvacuationRoute;
  outages: Outage;
}

/** The value of each table that holds at most one row, whose id is `SINGLETON_ID`. */
interface Singletons {
  household: Household | null;
  preferences: Preferences;
  plan: Plan | null;
  digestSettings: DigestSettings;
  queuedDigest: QueuedDigest | null;
  reminderLog: ReminderLog;
}

export const SINGLETON_ID = 1;

export type ListTableName = keyof ListRows;
export type SingletonTableName = keyof Singletons;
export type TableName = ListTableName | SingletonTableName;
export type RowOf<Name extends TableName> = NonNullable<(ListRows & Singletons)[Name]>;

/** The content of every table except the vault. Arrays are ordered by id. */
export type Snapshot = Singletons & { [Name in ListTableName]: ListRows[Name][] };
