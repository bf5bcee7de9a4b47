import { keepAwake } from './keepAwake';

const mockCalls = [];

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => mockCalls.push('activate'),
  deactivateKeepAwake: async () => mockCalls.push('deactivate'),
}));

beforeEach(() => {
  mockCalls.length = 0;
});

it('releases a leftover tag before activating', async () => {
  await keepAwake.activateKeepAwake();

  expect(mockCalls).toEqual(['deactivate', 'activate']);
});

it('ends deactivated when the two calls overlap', async () => {
  await Promise.all([keepAwake.activateKeepAwake(), keepAwake.deactivateKeepAwake()]);

  expect(mockCalls.at(-1)).toBe('deactivate');
});
