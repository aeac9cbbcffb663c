import { screen, waitFor, within } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { PUSH_PRESETS } from '../../../../../dev/stand-ins';
import { MINUTE } from '../../../../../test/support/fake-clock';
import packageManifest from '../../../package.json';
import { enterText, pressControl, pressInModal } from '../../../test/interactions';
import { actAndSettle, createEnvironment } from '../../../test/render-app';
import { renderNotifyingApp } from '../../../test/render-notifying-app';
import { palettes } from '../../theme';
import { LICENCES, listParagraphs } from './licences';

const route = { name: 'Settings' } as const;
const HINT = 'Messages arrive only while Waxwing is open.';

async function openSettings(settings?) {
  const environment = createEnvironment();
  const { alice, bob } = await environment.createChat();
  return { environment, alice, bob, app: await renderNotifyingApp(alice, { route, settings }) };
}

async function expectRowValue(title, value) {
  const row = screen.getByRole('button', { name: title });
  expect(await within(row).findByText(value)).toBeOnTheScreen();
}

describe('accounts', () => {
  it('switches to another account and stays in its settings', async () => {
    const environment = createEnvironment();
    const alice = await environment.createPhone('Alice');
    await alice.createAccount({ host: environment.remote.host, displayName: 'Work' });
    await renderNotifyingApp(alice, { route });

    await pressControl(/Work/);

    expect(await screen.findByRole('button', { name: /Edit display name/ })).toHaveTextContent(
      /Work/,
    );
  });

  it('counts the blocked contacts', async () => {
    const { alice, bob } = await openSettings();

    await actAndSettle(async () => alice.client.blocks.blockContact(await alice.getContactId(bob)));

    await expectRowValue('Blocked', '1');
  });
});

describe('the display name', () => {
  async function enterName(name) {
    const context = await openSettings();
    await pressControl(/Edit display name/);
    await enterText('Your name', name);
    return context;
  }

  it('is trimmed, saved and shown in the settings', async () => {
    const { alice } = await enterName('  Alice Liddell ');

    await pressControl('Save');

    expect(await screen.findByRole('button', { name: /Alice Liddell/ })).toBeOnTheScreen();
    expect(await alice.client.account.getProfile()).toMatchObject({ displayName: 'Alice Liddell' });
  });

  it.each([
    ['no visible character', ' \u200b', /^Enter the name/],
    ['41 characters', 'a'.repeat(41), /40 characters/],
  ])('is refused with %s', async (_description, name, error) => {
    const { alice } = await enterName(name);

    await pressControl('Save');

    expect(screen.getByText(error)).toBeOnTheScreen();
    expect(await alice.client.account.getProfile()).toMatchObject({ displayName: 'Alice' });
  });

  it('stays in its field when it cannot be stored', async () => {
    const { alice } = await enterName('Liddell');
    alice.beforeOperation = ({ description }) => {
      if (description.includes('INSERT INTO account')) throw new Error('The disk is full.');
    };

    await pressControl('Save');

    expect(screen.getByText(/free storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Liddell');
  });

  it('is discarded only after a confirmation', async () => {
    await enterName('Liddell');

    await pressControl('Back');
    await pressInModal('Keep editing');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Liddell');
  });
});

describe('notifications', () => {
  it('shows the method in use after the distributor is uninstalled', async () => {
    const { app } = await openSettings();
    await expectRowValue('Push method', 'UnifiedPush · ntfy');

    await app.changeDevice(PUSH_PRESETS.onlyFcm);

    await expectRowValue('Push method', 'FCM');
  });

  it('shows the hint and polls when the registration fails', async () => {
    const { environment, alice, bob } = await openSettings({ pushEndpoint: null });
    environment.home.faults.refusesUpgrade = true;
    await actAndSettle(() => environment.home.sockets.closeSockets());

    await actAndSettle(() => bob.sendText(alice, 'Hi'));
    await actAndSettle(() => environment.clock.advance(MINUTE));

    expect(screen.getByText(`Push isn’t working. ${HINT}`)).toBeOnTheScreen();
    expect(await alice.listBodies(bob)).toEqual(['Hi']);
  });

  it('says that background refresh may delay messages', async () => {
    await openSettings(PUSH_PRESETS.backgroundRefresh);

    expect(screen.getByText(/delivery may be delayed/)).toBeOnTheScreen();
  });

  it('links a denied permission to the settings of the system', async () => {
    const { app } = await openSettings({ notificationPermission: 'denied' });
    expect(await screen.findByText(HINT)).toBeOnTheScreen();

    await pressControl(/Turn on/);

    expect(app.platform.links.systemSettingsOpenCount).toBe(1);
  });

  it('reads the permission again on returning to the foreground', async () => {
    const { app } = await openSettings({ notificationPermission: 'denied' });

    await app.changeDevice({ notificationPermission: 'granted' });

    await expectRowValue('Permission', 'On');
    expect(screen.queryByText(HINT)).toBeNull();
  });

  it('prompts for a permission that was never answered', async () => {
    const { app } = await openSettings();
    await app.changeDevice({ notificationPermission: 'undetermined' });

    await pressControl(/Turn on/);

    await expectRowValue('Permission', 'On');
  });
});

describe('the appearance', () => {
  it('also applies to the system’s own views', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await openSettings();

    await pressControl(/Appearance/);
    await pressControl('Dark', 'radio');

    await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
  });

  it('applies at once, and after a restart', async () => {
    const { alice } = await openSettings();
    const darkText = { color: palettes.dark.textPrimary };

    await pressControl(/Appearance/);
    await pressControl('Dark', 'radio');
    await waitFor(() => expect(screen.getByText('Settings')).toHaveStyle(darkText));

    await renderNotifyingApp(alice);
    expect(screen.getByRole('heading', { name: 'Chats' })).toHaveStyle(darkText);
  });
});

describe('about', () => {
  it('shows the version of the package', async () => {
    await openSettings();

    await pressControl('About and licences');

    expect(screen.getByText(`Version ${packageManifest.version}`)).toBeOnTheScreen();
  });

  it('opens the text of a licence', async () => {
    const [licence] = LICENCES;
    await openSettings();
    await pressControl('About and licences');

    await pressControl(new RegExp(`^${licence.name}`));

    expect(screen.getAllByText(listParagraphs(licence)[0])).not.toHaveLength(0);
  });
});
