import { screen } from '@testing-library/react-native';

import { enterText, pressControl } from '../../test/interactions';
import { actAndSettle, createEnvironment, renderApp } from '../../test/render-app';

const CONTACT_ADDRESS = `${'a'.repeat(26)}@other.example`;
const CONTACT_LINK = `waxwing://contact/${CONTACT_ADDRESS}`;

function launchWithLink(phone, link) {
  return renderApp(phone, { beforeStart: (platform) => platform.links.openAppLink(link) });
}

async function openLinkWhileRunning(phone, link) {
  const { platform } = await renderApp(phone);
  await actAndSettle(() => platform.links.openAppLink(link));
}

describe.each([
  ['a cold start', launchWithLink],
  ['a warm start', openLinkWhileRunning],
])('on %s', (_, openLink) => {
  it.each([
    ['a contact link', CONTACT_LINK, CONTACT_ADDRESS],
    ['an invite link', 'waxwing://join/other.example', 'other.example'],
  ])('%s fills in its screen and contacts no other host', async (_, link, expectedValue) => {
    const phone = await createEnvironment().createPhone('Alex');
    await openLink(phone, link);
    expect(screen.getByDisplayValue(expectedValue)).toBeOnTheScreen();
    expect(phone.connection.listContactedHosts()).toEqual(['chat.example.org']);
  });

  it('a damaged link gets a message', async () => {
    await openLink(await createEnvironment().createEmptyPhone(), 'waxwing://contact/k7m2');
    expect(screen.getByText(/link is incomplete or damaged/)).toBeOnTheScreen();
  });
});

it('subscribes to links before it renders a view', async () => {
  const { platform } = await renderApp(await createEnvironment().createEmptyPhone(), {
    beforeStart: ({ links, settingsStorage }) => {
      jest.spyOn(links, 'onOpen');
      jest.spyOn(settingsStorage, 'getItem').mockReturnValue(new Promise(() => {}));
    },
  });
  expect(screen.toJSON()).toBeNull();
  expect(platform.links.onOpen).toHaveBeenCalledTimes(1);
});

describe('a contact link before any account exists', () => {
  async function launchEmptyPhone() {
    const phone = await createEnvironment().createEmptyPhone();
    await launchWithLink(phone, CONTACT_LINK);
    return phone;
  }

  async function createFirstAccount() {
    await pressControl('Connect to a server');
    await enterText('Server address', 'chat.example.org');
    await enterText('Your name', 'Alex');
    await pressControl('Create my identity');
  }

  it('is announced on the welcome screen', async () => {
    await launchEmptyPhone();
    expect(screen.getByText(/^Create your identity first/)).toBeOnTheScreen();
  });

  it('opens after the first account has been created', async () => {
    await launchEmptyPhone();
    await createFirstAccount();
    expect(screen.getByDisplayValue(CONTACT_ADDRESS)).toBeOnTheScreen();
  });

  it('survives a killed process', async () => {
    await renderApp(await launchEmptyPhone());
    await createFirstAccount();
    expect(screen.getByDisplayValue(CONTACT_ADDRESS)).toBeOnTheScreen();
  });

  it('is replaced by a newer link after a killed process', async () => {
    const newerAddress = `${'b'.repeat(26)}@other.example`;
    await launchWithLink(await launchEmptyPhone(), `waxwing://contact/${newerAddress}`);
    await createFirstAccount();
    expect(screen.getByDisplayValue(newerAddress)).toBeOnTheScreen();
  });

  it('is stored in the keychain, and not in the settings', async () => {
    const { secureStorage, settingsStorage } = (await launchEmptyPhone()).platform;
    expect([...secureStorage.items.values()]).toEqual([CONTACT_ADDRESS]);
    expect([...settingsStorage.items.values()].join()).not.toContain(CONTACT_ADDRESS);
  });

  it('is deleted once it has opened', async () => {
    const phone = await launchEmptyPhone();
    await createFirstAccount();
    expect([...phone.platform.secureStorage.items.values()]).not.toContain(CONTACT_ADDRESS);
  });
});

it('opens a contact link once the keychain is unlocked', async () => {
  const { settings } = await renderApp(await createEnvironment().createPhone('Alex'), {
    settings: { isKeychainLocked: true },
    beforeStart: (platform) => platform.links.openAppLink(CONTACT_LINK),
  });
  settings.isKeychainLocked = false;
  await pressControl('Try again');
  expect(screen.getByDisplayValue(CONTACT_ADDRESS)).toBeOnTheScreen();
});

it('lets an existing account use the contact in an invite to its own server', async () => {
  const phone = await createEnvironment().createPhone('Alex');
  await launchWithLink(phone, `waxwing://join/chat.example.org?contact=${CONTACT_ADDRESS}`);
  await pressControl('Use it');
  expect(screen.getByDisplayValue(CONTACT_ADDRESS)).toBeOnTheScreen();
});

it('switches to the account that a route is requested for', async () => {
  const environment = createEnvironment();
  const phone = await environment.createPhone('Alex');
  const { id } = await phone.createAccount({ host: environment.remote.host, displayName: 'Work' });
  const app = await renderApp(phone);
  await app.openRoute({ name: 'Identity' }, id);
  expect(screen.getByText('@relay.example.net')).toBeOnTheScreen();
});

it('drops a route that is requested for an account that has been removed', async () => {
  const app = await renderApp(await createEnvironment().createPhone('Alex'));
  await app.openRoute({ name: 'Identity' }, 'removed');
  expect(screen.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});
