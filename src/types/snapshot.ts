import type { BagItem, GoBag } from './bags';
import type { DigestSettings, QueuedDigest } from './digest';
import type { Household } from './household';
import type { Contact, EvacuationRoute, MedicalCard, Plan } from './info';
import type { Outage } from './outage';
import type { PowerLoad, PowerSource } from './power';
import type { Preferences } from './preferences';
import type { ReminderLog } from './reminders';
import type { SupplyItem } from './supplies';

/** The content of every table except the vault. Arrays are ordered by id. */
export interface Snapshot {
  household: Household | null;
  preferences: Preferences;
  supplyItems: SupplyItem[];
  powerSources: PowerSource[];
  powerLoads: PowerLoad[];
  goBags: GoBag[];
  bagItems: BagItem[];
  contacts: Contact[];
  medicalCards: MedicalCard[];
  routes: EvacuationRoute[];
  plan: Plan | null;
  outages: Outage[];
  digestSettings: DigestSettings;
  queuedDigest: QueuedDigest | null;
  reminderLog: ReminderLog;
}
