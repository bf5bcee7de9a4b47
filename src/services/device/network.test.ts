import NetInfo from '@react-native-community/netinfo';

import { createNetworkService } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('turns off reachability requests when it is created', () => {
  createNetworkService();

  const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to %s and ignores isInternetReachable', async (isConnected, expected) => {
  jest.mocked(NetInfo.fetch).mockResolvedValue({ isConnected, isInternetReachable: false });

  await expect(createNetworkService().isConnected()).resolves.toBe(expected);
});

it('reports a change to a subscriber', () => {
  const listener = jest.fn();
  createNetworkService().subscribe(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.calls[0];

  emitState({ isConnected: false });

  expect(listener.mock.calls).toEqual([[false]]);
});
