import { addEventListener, configure } from '@react-native-community/netinfo';

import { createNativeConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test('turns off the reachability requests to a third party', () => {
  createNativeConnectivity();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %p as online %p', (isConnected, expected) => {
  const listener = jest.fn();
  createNativeConnectivity().subscribe(listener);

  addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});
