import { VOLUME_UNITS } from '@/content/units';

import { roundTo } from '../rounding';

export interface Multipack {
  bottleCount: number;
  litersPerBottle: number;
}

/** Units in which one unit is the whole multipack. */
const PACK_UNITS = ['packs', 'cases', 'boxes'];
/** Units in which one unit is one container of the multipack. */
const CONTAINER_UNITS = ['bottles', 'cans', 'cartons', 'containers', 'jugs', 'pouches'];

export function createMultipack(
  bottleCount: number,
  bottleSize: number,
  sizeUnit: keyof typeof VOLUME_UNITS,
): Multipack {
  return { bottleCount, litersPerBottle: roundTo(bottleSize * VOLUME_UNITS[sizeUnit], 6) };
}

export function calculateMultipackLiters({ bottleCount, litersPerBottle }: Multipack): number {
  return roundTo(bottleCount * litersPerBottle, 4);
}

/** The amount of one multipack: in `currentUnit` if that counts packs or containers, else in bottles. */
export function measureMultipack(
  multipack: Multipack,
  currentUnit: string,
): { quantity: number; unit: string; litersPerUnit: number } {
  return PACK_UNITS.includes(currentUnit)
    ? { quantity: 1, unit: currentUnit, litersPerUnit: calculateMultipackLiters(multipack) }
    : {
        quantity: multipack.bottleCount,
        unit: CONTAINER_UNITS.includes(currentUnit) ? currentUnit : 'bottles',
        litersPerUnit: roundTo(multipack.litersPerBottle, 4),
      };
}
