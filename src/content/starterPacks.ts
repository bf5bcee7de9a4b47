import type { MemberPackLines, PackLine, StarterPack } from '@/types/content';

import starterPacksJson from './starterPacks.json';

/** Lines that several packs share. A pack lists the groups that it includes in `groupKeys`. */
const LINE_GROUPS: Readonly<Record<string, PackLine[]>> = starterPacksJson.groups;

function getGroupLines(groupKey: string): PackLine[] {
  const lines = LINE_GROUPS[groupKey];
  if (!lines) {
    throw new Error(`Unknown starter pack group key "${groupKey}"`);
  }
  return lines;
}

export const STARTER_PACKS: readonly StarterPack[] = starterPacksJson.packs.map(
  ({ groupKeys, items, ...pack }) => ({
    ...pack,
    items: [...groupKeys.flatMap(getGroupLines), ...items],
  }),
);

/** No `catalogKey` here appears in a pack or under a second member type. */
export const MEMBER_PACK_LINES: MemberPackLines = starterPacksJson.memberLines;

export function getStarterPack(key: string): StarterPack {
  const pack = STARTER_PACKS.find((candidate) => candidate.key === key);
  if (!pack) {
    throw new Error(`Unknown starter pack key "${key}"`);
  }
  return pack;
}
