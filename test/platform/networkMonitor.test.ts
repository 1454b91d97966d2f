import { createNetworkMonitor } from '@/platform/networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

const { addEventListener, configure } = jest.requireMock('@react-native-community/netinfo');

afterEach(() => jest.resetAllMocks());

test('disables reachability requests', () => {
  createNetworkMonitor();

  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test.each([
  // With reachability requests disabled, iOS reports a connected network as unreachable.
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'cellular', isConnected: true, isInternetReachable: true }, true],
  [{ type: 'none', isConnected: false, isInternetReachable: false }, false],
  [{ type: 'unknown', isConnected: null, isInternetReachable: null }, false],
])('reports state %j as %s', (state, expectedIsConnected) => {
  const onChange = jest.fn();
  createNetworkMonitor().watchConnection(onChange);

  addEventListener.mock.calls[0][0](state);

  expect(onChange).toHaveBeenCalledWith(expectedIsConnected);
});

test('removes the listener on unsubscribe', () => {
  const removeListener = jest.fn();
  addEventListener.mockReturnValue(removeListener);
  const unsubscribe = createNetworkMonitor().watchConnection(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
