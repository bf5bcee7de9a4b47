import { LOAD_PRESETS } from '@/content/powerPresets';
import { normalizeForSearch } from '@/domain/text';

import type { IconName } from '../ui/iconSymbols';

const MEDICAL_PATTERN = /\b(cpap|bipap|oxygen|nebuli[sz]er|ventilator|dialysis|wheelchair)/;

/** The first match wins, so "Gas furnace fan" is heating and not a fan. */
const ICON_PATTERNS: [RegExp, IconName][] = [
  [/fridge|refrigerator/, 'fridge'],
  [/freezer/, 'freezer'],
  [/\b(router|modem|wi-?fi|internet|starlink)/, 'router'],
  [/phone|\b(tablet|ipad)/, 'smartphone'],
  [/\b(laptop|computer|pc\b)/, 'laptop'],
  [/lamp|light|lantern|bulb/, 'idea'],
  [/\bradio/, 'radio'],
  [/\b(tv|television)/, 'tv'],
  [/\b(heat|furnace|boiler|blanket)/, 'heat'],
  [/\bair condition/, 'airConditioner'],
  [/\bfans?\b/, 'fan'],
  [/purifier|humidifier/, 'wind'],
  [/\bpump/, 'water'],
  [/\b(microwave|kettle|coffee|cooker|stove|oven|toaster)/, 'food'],
  [/\bbaby/, 'child'],
];

export function isMedicalLoad(name: string): boolean {
  return (
    MEDICAL_PATTERN.test(normalizeForSearch(name)) ||
    LOAD_PRESETS.some((preset) => preset.isMedical && preset.name === name)
  );
}

export function getLoadIcon(name: string): IconName {
  if (isMedicalLoad(name)) return 'medical';
  const normalizedName = normalizeForSearch(name);
  return ICON_PATTERNS.find(([pattern]) => pattern.test(normalizedName))?.[1] ?? 'plug';
}
