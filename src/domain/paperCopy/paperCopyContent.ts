import type { EmergencyNumber } from '@/types/content';
import type { HouseholdMembers } from '@/types/household';
import type { Contact, EvacuationRoute, MedicalCard } from '@/types/info';
import type { CalendarDate } from '@/types/primitives';

/** Everything that a paper copy can contain. It has no field for vault content. */
export interface HouseholdInfo {
  household: HouseholdMembers;
  emergencyNumbers: readonly EmergencyNumber[];
  /** In display order. */
  contacts: readonly Contact[];
  planBody: string;
  routes: readonly EvacuationRoute[];
  medicalCards: readonly MedicalCard[];
}

export interface PaperCopyOptions {
  hasMedicalCards: boolean;
  hasWalletCards: boolean;
  today: CalendarDate;
}
