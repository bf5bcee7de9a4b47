import type { BagItem } from '@/types/bags';

import { calculatePackedShare } from './readiness';

/** Counts rows, whatever their quantities. */
export interface PackingProgress {
  packedCount: number;
  itemCount: number;
  share: number;
}

export function calculatePackingProgress(items: readonly BagItem[]): PackingProgress {
  return {
    packedCount: items.filter((item) => item.packed).length,
    itemCount: items.length,
    share: calculatePackedShare(items),
  };
}

export function filterItemsByBag(items: readonly BagItem[], bagId: number): BagItem[] {
  return items.filter((item) => item.bagId === bagId);
}

/** `name`, or `name` with the lowest number from 2 that is not among `existingNames`. */
export function createUniqueName(name: string, existingNames: readonly string[]): string {
  let uniqueName = name;
  for (let suffix = 2; existingNames.includes(uniqueName); suffix += 1) {
    uniqueName = `${name} ${suffix}`;
  }
  return uniqueName;
}
