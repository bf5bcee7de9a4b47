import type { LoadPreset, SourcePreset } from '@/types/content';

import powerPresetsJson from './powerPresets.json';

/** Typical values, most common first. */
export const SOURCE_PRESETS: readonly SourcePreset[] = powerPresetsJson.sources;

/** Typical values, most common first. `hoursPerDay` of a cycling appliance is its running time. */
export const LOAD_PRESETS: readonly LoadPreset[] = powerPresetsJson.loads;
