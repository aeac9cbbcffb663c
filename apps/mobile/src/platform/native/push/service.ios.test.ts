import library from 'react-native-background-fetch';
import { createPushService } from './service.ios';

jest.mock('react-native-background-fetch', () => ({ configure: jest.fn(), finish: jest.fn() }));
const BackgroundFetch = jest.mocked(library);

function startRefresh(listener) {
  BackgroundFetch.finish.mockClear();
  BackgroundFetch.configure.mockResolvedValue(2);
  createPushService().onWake(listener);
  const [, handleRefresh, handleTimeout] = BackgroundFetch.configure.mock.lastCall;
  return { completion: handleRefresh('task'), expireTask: () => handleTimeout('task') };
}

test('a background refresh wakes every account', async () => {
  const listener = jest.fn().mockResolvedValue(undefined);
  await startRefresh(listener).completion;
  expect(listener).toHaveBeenCalledWith({ reason: 'background-refresh', instance: null });
});

test('the task is finished only after the listener has finished', async () => {
  let finishListener;
  const { completion } = startRefresh(() => new Promise((resolve) => (finishListener = resolve)));
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  finishListener();
  await completion;
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('the task is finished when its time expires', () => {
  startRefresh(() => new Promise(() => {})).expireTask();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});
