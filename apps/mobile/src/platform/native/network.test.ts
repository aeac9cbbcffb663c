import NetInfo from '@react-native-community/netinfo';
import { createNetworkState } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("the library's reachability test, which contacts Google, is turned off", () => {
  createNetworkState();
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('the state %j is reported as isConnected=%s', (state, expected) => {
  const listener = jest.fn();
  createNetworkState().onChange(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  emitState(state);
  expect(listener).toHaveBeenCalledWith(expected);
});
