import { format } from 'node:util';

import { BackHandler } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Off iOS each symbol loads its font asynchronously, which would update state outside act().
jest.mock('expo-symbols', () => ({ SymbolView: require('react-native').View }));

let backListeners = [];
BackHandler.addEventListener = (_eventName, listener) => {
  backListeners.push(listener);
  return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
};
BackHandler.simulateBackPress = () => backListeners.toReversed().some((listener) => listener());

let consoleMessages = [];

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
