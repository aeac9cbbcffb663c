import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

jest.mock('react-native-bootsplash', () => ({}));

function collectChanges(initialState, states) {
  AppState.currentState = initialState;
  const changes = [];
  lifecycle.onChange((isInForeground) => changes.push(isInForeground));
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  states.forEach((state) => emitState(state));
  return changes;
}

test('a system dialog over the app is not a change', () => {
  expect(collectChanges('active', ['inactive', 'active'])).toEqual([]);
});

test('leaving and returning are each reported once', () => {
  const states = ['inactive', 'background', 'inactive', 'active'];
  expect(collectChanges('active', states)).toEqual([false, true]);
});

test('opening the app after a start in the background is reported', () => {
  expect(collectChanges('background', ['active'])).toEqual([true]);
});
