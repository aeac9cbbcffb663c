import { Platform } from 'react-native';
import library, { AuthorizationStatus, EventType } from 'react-native-notify-kit';
import { createNotifications } from './notifications';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
const notifee = jest.mocked(library);

let notifications;
let storedPress;

/** Like the native module, emits the event and stores it until it is read once. */
function pressNotification(id) {
  storedPress = { notification: { id } };
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return handleEvent({ type: EventType.PRESS, detail: storedPress });
}

async function subscribeToPresses() {
  const pressedIds = [];
  const unsubscribe = notifications.onPress((id) => pressedIds.push(id));
  await notifee.getInitialNotification.mock.results.at(-1).value;
  return { pressedIds, unsubscribe };
}

beforeEach(() => {
  storedPress = null;
  notifee.getInitialNotification.mockImplementation(async () => {
    const press = storedPress;
    storedPress = null;
    return press;
  });
  notifications = createNotifications();
});

test('markup in a nickname is shown as text', async () => {
  const text = '<b>Ada</b> &amp;';
  await notifications.showNotification({ id: 'a', title: text, body: text, channelName: 'Chats' });
  const expected = Platform.OS === 'android' ? '&lt;b&gt;Ada&lt;/b&gt; &amp;amp;' : text;
  expect(notifee.displayNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ title: expected, body: expected }),
  );
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('the authorization status %s is %s', async (name, expected) => {
  const authorizationStatus = AuthorizationStatus[name];
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  expect(await notifications.getPermission()).toBe(expected);
});

test('a press before the screens exist is reported to the first subscriber', async () => {
  await pressNotification('chat');
  const { pressedIds } = await subscribeToPresses();
  expect(pressedIds).toEqual(['chat']);
});

test('a press while the app is in the background is reported', async () => {
  const { pressedIds } = await subscribeToPresses();
  await pressNotification('chat');
  expect(pressedIds).toEqual(['chat']);
});

test('a reported press is not repeated to a later subscriber', async () => {
  const { unsubscribe } = await subscribeToPresses();
  await pressNotification('chat');
  unsubscribe();
  const { pressedIds } = await subscribeToPresses();
  expect(pressedIds).toEqual([]);
});

test('dismissing a notification is not a press', async () => {
  const { pressedIds } = await subscribeToPresses();
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;
  await handleEvent({ type: EventType.DISMISSED, detail: { notification: { id: 'chat' } } });
  expect(pressedIds).toEqual([]);
});
