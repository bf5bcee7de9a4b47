import { LOAD_PRESETS } from '@/content/powerPresets';

import { getLoadIcon, isMedicalLoad } from './loadAppearance';

it.each([
  ['Kitchen refrigerator', 'fridge'],
  ['Phones', 'smartphone'],
  ['Gas furnace fan', 'heat'],
  ['CPAP with heated humidifier', 'medical'],
  ['Aquarium', 'plug'],
])('gives "%s" the icon %s', (name, expected) => {
  expect(getLoadIcon(name)).toBe(expected);
});

it('has a specific icon for every preset', () => {
  expect(LOAD_PRESETS.filter(({ name }) => getLoadIcon(name) === 'plug')).toEqual([]);
});

it('agrees with isMedical of every preset', () => {
  expect(LOAD_PRESETS.filter(({ name, isMedical }) => isMedicalLoad(name) !== isMedical)).toEqual(
    [],
  );
});
