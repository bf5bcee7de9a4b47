import type { HouseholdMembers } from '@/types/household';

import type { Formatter } from './formatter';

/** "2 adults, 1 child, 1 pet" */
export function describeHousehold(
  { adults, children, pets }: HouseholdMembers,
  { formatCount }: Formatter,
): string {
  const parts = [formatCount(adults, 'adult')];
  if (children > 0) parts.push(formatCount(children, 'child', 'children'));
  if (pets.length > 0) parts.push(formatCount(pets.length, 'pet'));
  return parts.join(', ');
}
