import { Linking } from 'react-native';
import { links } from './links';

const LINK = 'waxwing://join/chat.example.org';

function setLaunchLink(link) {
  const launchLink = Promise.resolve(link);
  jest.mocked(Linking.getInitialURL).mockReturnValue(launchLink);
  return launchLink;
}

beforeEach(() => {
  jest.mocked(Linking.addEventListener).mockReturnValue({ remove: jest.fn() });
});

test('the link that launched the app is reported', async () => {
  setLaunchLink(LINK);
  expect(await new Promise((resolve) => links.onOpen(resolve))).toBe(LINK);
});

test('a link that arrives while the app runs is reported', async () => {
  const launchLink = setLaunchLink(null);
  const listener = jest.fn();
  links.onOpen(listener);
  await launchLink;
  const [, emitLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
  emitLink({ url: LINK });
  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('the launch link is not reported after unsubscribing', async () => {
  const launchLink = setLaunchLink(LINK);
  const listener = jest.fn();
  const unsubscribe = links.onOpen(listener);
  unsubscribe();
  await launchLink;
  expect(listener).not.toHaveBeenCalled();
});
