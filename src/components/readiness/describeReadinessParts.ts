import type { PackingProgress } from '@/domain/bags';
import type { Formatter } from '@/domain/formatter';
import { TARGET_DAYS } from '@/domain/needs';
import { POWER_GOAL_HOURS } from '@/domain/power';
import type { InfoStatus, ReadinessPart } from '@/domain/readiness';
import type { Runway } from '@/domain/runway';
import type { Destination } from '@/types/navigation';

export interface ReadinessFacts {
  runway: Runway;
  packing: PackingProgress;
  powerHours: number | null;
  infoStatus: InfoStatus;
}

export interface PartDescription {
  status: string;
  /** The next action that raises the part. Meaningful only while the part is incomplete. */
  step: string;
  /** What earns all of the part's points, as the subject of a sentence. */
  goal: string;
  destination: Destination;
}

const INFO_ENTRIES: { key: keyof InfoStatus; noun: string; destination: Destination }[] = [
  {
    key: 'hasContact',
    noun: 'contact',
    destination: { name: 'InfoHub', params: { tab: 'contacts' } },
  },
  {
    key: 'hasMedicalCard',
    noun: 'medical card',
    destination: { name: 'InfoHub', params: { tab: 'medicalCards' } },
  },
  { key: 'hasRoute', noun: 'route', destination: { name: 'InfoHub', params: { tab: 'routes' } } },
  { key: 'hasPlan', noun: 'household plan', destination: { name: 'HouseholdPlan' } },
];

function getSupplyStep({ waterDays, foodDays }: Runway): string {
  if (waterDays === foodDays) return 'Add water and food';
  return waterDays < foodDays ? 'Add more water' : 'Add more food';
}

function describeSupplies(runway: Runway, { formatDays }: Formatter): PartDescription {
  return {
    status: `${formatDays(runway.overallDays)} · goal ${TARGET_DAYS} days`,
    step: getSupplyStep(runway),
    goal: `Reaching ${TARGET_DAYS} days of water and food`,
    destination: { name: 'Supplies' },
  };
}

function describeBags(
  { packedCount, itemCount }: PackingProgress,
  { formatCount }: Formatter,
): PartDescription {
  const hasItems = itemCount > 0;
  return {
    status: hasItems
      ? `${packedCount} of ${formatCount(itemCount, 'item')} packed`
      : 'No go-bag items yet',
    step: hasItems ? `Pack ${formatCount(itemCount - packedCount, 'more item')}` : 'Start a go-bag',
    goal: 'Having everything packed',
    destination: { name: 'GoBags' },
  };
}

function describePower(hours: number | null, { formatHours }: Formatter): PartDescription {
  return {
    status:
      hours === null
        ? 'No essential load yet'
        : `${formatHours(hours)} · goal ${POWER_GOAL_HOURS} h`,
    step: hours === null ? 'Add an essential load' : 'Charge or add a battery',
    goal: `Reaching ${POWER_GOAL_HOURS} hours of backup power`,
    destination: { name: 'Power' },
  };
}

function describeInfo(infoStatus: InfoStatus): PartDescription {
  const missingEntries = INFO_ENTRIES.filter(({ key }) => !infoStatus[key]);
  const [nextEntry] = missingEntries;
  return {
    status: nextEntry
      ? `To add: ${missingEntries.map(({ noun }) => noun).join(', ')}`
      : 'Contact, medical card, route and plan',
    step: `Add a ${nextEntry?.noun ?? 'contact'}`,
    goal: 'Having a contact, a medical card, a route and a plan',
    destination: nextEntry?.destination ?? { name: 'InfoHub' },
  };
}

export function describeReadinessParts(
  facts: ReadinessFacts,
  formatter: Formatter,
): Record<ReadinessPart, PartDescription> {
  return {
    supplies: describeSupplies(facts.runway, formatter),
    bags: describeBags(facts.packing, formatter),
    power: describePower(facts.powerHours, formatter),
    info: describeInfo(facts.infoStatus),
  };
}
