import type { Destination } from '@/types/navigation';
import type { CalendarDate } from '@/types/primitives';
import type { Snapshot } from '@/types/snapshot';

import { countDaysBetween, toCalendarDate } from './calendar';
import type { ExpiryCounts } from './expiry';
import { LOW_CHARGE_PCT } from './power';
import { getInfoStatus } from './readiness';

/** A backup older than this is worth renewing. */
const BACKUP_INTERVAL_DAYS = 90;

export interface Nudge {
  message: string;
  /** The screen where the step is done. */
  destination: Destination;
}

export interface NudgeInputs {
  records: Snapshot;
  expiryCounts: ExpiryCounts;
  today: CalendarDate;
}

type NudgeRule = (inputs: NudgeInputs) => Nudge | null;

const findExpiryNudge: NudgeRule = ({ expiryCounts: { expiredCount, expiringCount } }) => {
  const destination: Destination = { name: 'Supplies', params: { filter: 'expiring' } };
  if (expiringCount > 0) {
    return {
      message: 'Some of your stock expires within 30 days. Now is a good time to use it.',
      destination,
    };
  }
  if (expiredCount === 0) return null;
  return {
    message: 'Some of your stock is past its date. Clearing or replacing it takes a moment.',
    destination,
  };
};

const findContactOrPlanNudge: NudgeRule = ({ records }) => {
  const { hasContact, hasPlan } = getInfoStatus(records);
  if (!hasContact) {
    return {
      message: 'Add one person you would call first. It takes about a minute.',
      destination: { name: 'InfoHub', params: { tab: 'contacts' } },
    };
  }
  if (hasPlan) return null;
  return {
    message: 'Write down what your household does when the power goes. A few lines are enough.',
    destination: { name: 'HouseholdPlan' },
  };
};

const findUnpackedBagNudge: NudgeRule = ({ records }) => {
  const item = records.bagItems.find(({ packed }) => !packed);
  const bag = records.goBags.find(({ id }) => id === item?.bagId);
  if (!item || !bag) return null;
  return {
    message: `Pack one more thing in “${bag.name}”, such as “${item.name}”.`,
    destination: { name: 'BagDetail', params: { bagId: bag.id } },
  };
};

const findLowChargeNudge: NudgeRule = ({ records }) => {
  const source = records.powerSources.find(({ chargePct }) => chargePct < LOW_CHARGE_PCT);
  if (!source) return null;
  return {
    message: `“${source.name}” is at ${source.chargePct}%. Plug it in tonight.`,
    destination: { name: 'Power' },
  };
};

const findBackupNudge: NudgeRule = ({ records: { preferences }, today }) => {
  const destination: Destination = { name: 'Backup' };
  if (preferences.lastBackupAt === null) {
    return { message: 'Save a backup, so that your lists can move to a new phone.', destination };
  }
  const ageDays = countDaysBetween(toCalendarDate(preferences.lastBackupAt), today);
  if (ageDays <= BACKUP_INTERVAL_DAYS) return null;
  return {
    message: `Your last backup is ${ageDays} days old. A new one takes a moment.`,
    destination,
  };
};

const findUnusedFeatureNudge: NudgeRule = ({ records }) => {
  const { hasMedicalCard, hasRoute } = getInfoStatus(records);
  if (records.bagItems.length === 0) {
    return { message: 'Start a go-bag from a ready-made list.', destination: { name: 'GoBags' } };
  }
  if (!hasRoute) {
    return {
      message: 'Agree on a meeting point with your household. It takes about two minutes.',
      destination: { name: 'InfoHub', params: { tab: 'routes' } },
    };
  }
  if (!hasMedicalCard) {
    return {
      message: 'Fill in a medical card that you could hand to a helper.',
      destination: { name: 'InfoHub', params: { tab: 'medicalCards' } },
    };
  }
  if (records.powerSources.length === 0 || !records.powerLoads.some((load) => load.essential)) {
    return {
      message: 'See how long your batteries could run the things you need.',
      destination: { name: 'Power' },
    };
  }
  return null;
};

/** In order of usefulness. */
const NUDGE_RULES = [
  findExpiryNudge,
  findContactOrPlanNudge,
  findUnpackedBagNudge,
  findLowChargeNudge,
  findBackupNudge,
  findUnusedFeatureNudge,
];

const DEFAULT_NUDGE: Nudge = {
  message:
    'Everything is up to date. A paper copy of your plan works even when your phone has no charge.',
  destination: { name: 'PaperCopy' },
};

/** The most useful small step other than adding a supply. */
export function findNudge(inputs: NudgeInputs): Nudge {
  for (const findRuleNudge of NUDGE_RULES) {
    const nudge = findRuleNudge(inputs);
    if (nudge) return nudge;
  }
  return DEFAULT_NUDGE;
}
