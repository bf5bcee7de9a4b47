import type { BagItem } from '@/types/bags';
import type { Snapshot } from '@/types/snapshot';

import { TARGET_DAYS } from './needs';
import { POWER_GOAL_HOURS } from './power';
import { floorTo, roundTo } from './rounding';

export interface ReadinessInputs {
  overallDays: number;
  packedShare: number;
  powerHours: number | null;
  infoCompleteness: number;
}

export const MAX_READINESS_POINTS = { supplies: 40, bags: 30, power: 15, info: 15 } as const;

/** In display order, which also breaks ties. */
export const READINESS_PARTS = ['supplies', 'bags', 'power', 'info'] as const;
export type ReadinessPart = (typeof READINESS_PARTS)[number];

export type ReadinessPoints = Record<ReadinessPart, number>;

/** Which of the four parts of the Info Hub exist. */
export interface InfoStatus {
  hasContact: boolean;
  hasMedicalCard: boolean;
  hasRoute: boolean;
  hasPlan: boolean;
}

/** The share of rows that are packed, whatever their quantities. 0 without rows. */
export function calculatePackedShare(bagItems: readonly BagItem[]): number {
  if (bagItems.length === 0) return 0;
  return bagItems.filter((item) => item.packed).length / bagItems.length;
}

export function getInfoStatus(
  records: Pick<Snapshot, 'contacts' | 'medicalCards' | 'routes' | 'plan'>,
): InfoStatus {
  return {
    hasContact: records.contacts.length > 0,
    hasMedicalCard: records.medicalCards.length > 0,
    hasRoute: records.routes.length > 0,
    hasPlan: Boolean(records.plan?.body.trim()),
  };
}

export function calculateInfoCompleteness(status: InfoStatus): number {
  const parts = Object.values(status);
  return parts.filter(Boolean).length / parts.length;
}

/** The unrounded points of each part. */
function calculateReadinessPoints(inputs: ReadinessInputs): ReadinessPoints {
  return {
    supplies: MAX_READINESS_POINTS.supplies * Math.min(inputs.overallDays / TARGET_DAYS, 1),
    bags: MAX_READINESS_POINTS.bags * inputs.packedShare,
    power: MAX_READINESS_POINTS.power * Math.min((inputs.powerHours ?? 0) / POWER_GOAL_HOURS, 1),
    info: MAX_READINESS_POINTS.info * inputs.infoCompleteness,
  };
}

export function calculateReadinessScore(inputs: ReadinessInputs): number {
  const { supplies, bags, power, info } = calculateReadinessPoints(inputs);
  return roundTo(supplies + bags + power + info);
}

/** Whole points for each part that add up to the score, by the largest remainder method. */
export function apportionReadinessPoints(inputs: ReadinessInputs): ReadinessPoints {
  const exactPoints = calculateReadinessPoints(inputs);
  const getRemainder = (part: ReadinessPart): number =>
    exactPoints[part] - floorTo(exactPoints[part]);
  const flooredTotal = READINESS_PARTS.reduce((sum, part) => sum + floorTo(exactPoints[part]), 0);
  const roundedUpParts = [...READINESS_PARTS]
    .sort((first, second) => getRemainder(second) - getRemainder(first))
    .slice(0, calculateReadinessScore(inputs) - flooredTotal);

  const points = { ...exactPoints };
  for (const part of READINESS_PARTS) {
    points[part] = floorTo(exactPoints[part]) + (roundedUpParts.includes(part) ? 1 : 0);
  }
  return points;
}

/** The part with the most points still to earn. Null when every part is complete. */
export function findLargestShortfall(
  points: ReadinessPoints,
): { part: ReadinessPart; missingPoints: number } | null {
  const [largest] = READINESS_PARTS.map((part) => ({
    part,
    missingPoints: MAX_READINESS_POINTS[part] - points[part],
  })).sort((first, second) => second.missingPoints - first.missingPoints);
  return largest && largest.missingPoints > 0 ? largest : null;
}
