import { screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS, PUSH_PRESETS } from '../../../../../dev/stand-ins';
import { dropRequest, replaceResponseBody } from '../../../../../test/stand-in';
import { pressControl } from '../../../test/interactions';
import { createEnvironment } from '../../../test/render-app';
import { renderNotifyingApp } from '../../../test/render-notifying-app';

const route = { name: 'PushMethod' } as const;

async function openPushMethod(settings?) {
  const environment = createEnvironment();
  const alice = await environment.createPhone('Alice');
  const app = await renderNotifyingApp(alice, { route, settings });
  return { alice, app, serverAccount: environment.home.getAccount(alice.address) };
}

describe('the choice of a method', () => {
  it('registers with the chosen distributor, after a restart too', async () => {
    const settings = PUSH_PRESETS.severalDistributors;
    const { alice } = await openPushMethod(settings);

    await pressControl(/^FCM/, 'radio');
    const app = await renderNotifyingApp(alice, { route, settings });

    expect(screen.getByRole('radio', { name: /^FCM/ })).toBeChecked();
    expect([...app.platform.push.registrations.values()]).toMatchObject([
      { distributorId: settings.distributors[0].id },
    ]);
  });

  it('revokes the endpoint for None', async () => {
    const { app, serverAccount } = await openPushMethod();

    await pressControl(/^None/, 'radio');

    expect(screen.getByText('Push is off')).toBeOnTheScreen();
    expect(app.platform.push.registrations.size).toBe(0);
    expect(serverAccount.pushSubscription).toBeNull();
  });

  it('links to the distributors when none is installed', async () => {
    const { app } = await openPushMethod(PUSH_PRESETS.noDistributor);

    await pressControl('Find a distributor', 'link');

    expect(screen.getByText('No push service found')).toBeOnTheScreen();
    expect(app.platform.links.openedWebLinks).toEqual([expect.stringContaining('unifiedpush.org')]);
  });

  it('names a distributor that refuses, and can try again', async () => {
    const { app } = await openPushMethod({ pushEndpoint: null });
    expect(screen.getByText(/^ntfy refused/)).toBeOnTheScreen();
    app.settings.pushEndpoint = DEFAULT_SETTINGS.pushEndpoint;

    await pressControl('Try again');

    expect(screen.getByText('Push is on')).toBeOnTheScreen();
  });
});

describe('a test notification', () => {
  it('appears at the next wake only', async () => {
    const { app } = await openPushMethod();
    await pressControl('Send a test notification');
    expect(await screen.findByText(/^Sent\./)).toBeOnTheScreen();
    expect(app.countAlerts()).toBe(0);

    await app.fireWake();
    await app.fireWake();

    expect(app.listNotifications()).toMatchObject([{ title: 'Test notification' }]);
    expect(app.countAlerts()).toBe(1);
  });

  it.each([
    ['rejected', /refused your server’s push/],
    ['unavailable', /is busy/],
    ['unreachable', /can’t reach the push service/],
    ['private_address', /WAXWING_ALLOWED_PRIVATE_NETWORKS/],
  ])('explains the result %s, and does not appear later', async (result, explanation) => {
    const { app, alice } = await openPushMethod();
    alice.connection.intercept(
      'POST /push-subscription/test',
      replaceResponseBody(() => ({ result })),
    );

    await pressControl('Send a test notification');
    await app.fireWake();

    expect(await screen.findByText(explanation)).toBeOnTheScreen();
    expect(app.countAlerts()).toBe(0);
  });

  it('renews a subscription that the server has lost', async () => {
    const { serverAccount } = await openPushMethod();
    serverAccount.pushSubscription = null;

    await pressControl('Send a test notification');

    expect(await screen.findByText(/Send another test/)).toBeOnTheScreen();
    expect(serverAccount.pushSubscription).toEqual(DEFAULT_SETTINGS.pushEndpoint);
  });

  it('says when the server cannot be reached', async () => {
    const { alice } = await openPushMethod();
    alice.connection.intercept('POST /push-subscription/test', dropRequest);

    await pressControl('Send a test notification');

    expect(await screen.findByText(/^Can’t reach chat.example.org/)).toBeOnTheScreen();
  });
});
