import { splitRouteSteps } from './routeSteps';

it.each([
  ['gives no step for blank text', ' \n', []],
  ['skips blank lines', 'Left\r\n\n Right ', ['Left', 'Right']],
  ['removes a numbering of 1 to n', '1. Left\n2) Right', ['Left', 'Right']],
  ['keeps a number that is part of a step', 'Left\n2. Straße', ['Left', '2. Straße']],
  ['keeps a leading decimal', '1.5 km north', ['1.5 km north']],
])('%s', (_title, steps, expected) => {
  expect(splitRouteSteps(steps)).toEqual(expected);
});
