import type { PackingProgress } from '@/domain/bags';
import type { TintName } from '@/theme';
import type { BagTemplateKey } from '@/types/bags';

import type { IconName } from '../ui/iconSymbols';

export const BAG_APPEARANCES: Record<BagTemplateKey, { icon: IconName; tint: TintName }> = {
  bag72: { icon: 'bag', tint: 'blue' },
  car: { icon: 'car', tint: 'amber' },
  kids: { icon: 'child', tint: 'violet' },
  pet: { icon: 'pet', tint: 'teal' },
  docs: { icon: 'document', tint: 'green' },
  blank: { icon: 'checklist', tint: 'neutral' },
};

export function describeProgress({ packedCount, itemCount }: PackingProgress): string {
  return itemCount === 0 ? 'No items yet' : `${packedCount} of ${itemCount} packed`;
}
