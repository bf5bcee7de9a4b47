import type { Timestamp } from './primitives';

export const BAG_TEMPLATE_KEYS = ['bag72', 'car', 'kids', 'pet', 'docs', 'blank'] as const;
export type BagTemplateKey = (typeof BAG_TEMPLATE_KEYS)[number];

export interface GoBag {
  id: number;
  name: string;
  template: BagTemplateKey;
  createdAt: Timestamp;
}

export interface BagItem {
  id: number;
  bagId: number;
  name: string;
  qty: number;
  packed: boolean;
  sort: number;
}
