import { AppRegistry } from 'react-native';
import { reportError } from '../report-error';
import NativeUnifiedPush from '../specs/NativeUnifiedPush';
import { createPushService } from './service.android';

jest.mock('../report-error');
jest.mock('../specs/NativeUnifiedPush', () => ({
  register: jest.fn(),
  listDistributors: jest.fn(),
}));
const nativeModule = jest.mocked(NativeUnifiedPush);
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

const WAKE = { reason: 'push', instance: 'account' };
// These bytes encode to the characters in which the two base64 alphabets differ.
const POINT = Buffer.alloc(65, 0xfb);
const SECRET = Buffer.alloc(16, 0xff);

function runHeadlessTask(wake) {
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  return getTask()(wake);
}

function registerAccount() {
  nativeModule.register.mockResolvedValue({
    url: 'https://push.example.org/topic',
    publicKey: POINT.toString('base64url'),
    authSecret: SECRET.toString('base64url'),
  });
  const vapidPublicKey = POINT.toString('base64');
  return createPushService().register({ instance: 'account', distributorId: 'a', vapidPublicKey });
}

test('the VAPID key reaches the connector as unpadded base64url', async () => {
  await registerAccount();
  expect(nativeModule.register).toHaveBeenCalledWith('account', 'a', POINT.toString('base64url'));
});

test("the endpoint's keys are returned as padded standard base64", async () => {
  expect(await registerAccount()).toEqual({
    endpoint: 'https://push.example.org/topic',
    p256dh: POINT.toString('base64'),
    auth: SECRET.toString('base64'),
  });
});

test('the embedded distributor is listed as FCM', async () => {
  nativeModule.listDistributors.mockResolvedValue([
    { packageName: 'org.example.push', label: 'Push', isEmbeddedFcm: false },
    { packageName: 'org.waxwing.messenger', label: 'Google Play services', isEmbeddedFcm: true },
  ]);
  const { distributors } = await createPushService().status();
  expect(distributors).toEqual([
    { id: 'org.example.push', name: 'Push', method: 'unifiedpush' },
    { id: 'org.waxwing.messenger', name: 'Google Play services', method: 'fcm' },
  ]);
});

test('the headless task ends only after the listener has finished', async () => {
  const handledWakes = [];
  createPushService().onWake(async (wake) => {
    await new Promise(setImmediate);
    handledWakes.push(wake);
  });
  await runHeadlessTask(WAKE);
  expect(handledWakes).toEqual([WAKE]);
});

test("a listener's error is reported and the headless task still ends", async () => {
  const error = new Error('keychain locked');
  createPushService().onWake(() => Promise.reject(error));
  await runHeadlessTask(WAKE);
  expect(reportError).toHaveBeenCalledWith(error);
});

test('an unsubscribed listener is not woken', async () => {
  const listener = jest.fn();
  const unsubscribe = createPushService().onWake(listener);
  unsubscribe();
  await runHeadlessTask(WAKE);
  expect(listener).not.toHaveBeenCalled();
});
