import { DEFAULT_SETTINGS, PUSH_PRESETS } from '../../../../dev/stand-ins';
import { createHold } from '../../../../test/stand-in';
import { actAndSettle, createEnvironment, renderApp } from '../../test/render-app';
import { renderNotifyingApp } from '../../test/render-notifying-app';

const ENDPOINT = DEFAULT_SETTINGS.pushEndpoint;
const [FCM, NTFY, SUNUP] = PUSH_PRESETS.severalDistributors.distributors;

async function createPhone() {
  const env = createEnvironment();
  const alice = await env.createPhone('Alice');
  const getSubscription = () => env.home.getAccount(alice.address).pushSubscription;
  return { env, alice, getSubscription };
}

function listDistributorIds(app) {
  return [...app.platform.push.registrations.values()].map(({ distributorId }) => distributorId);
}

describe('push registration', () => {
  it('prefers a UnifiedPush distributor to FCM', async () => {
    const { alice, getSubscription } = await createPhone();

    const app = await renderNotifyingApp(alice, { settings: PUSH_PRESETS.severalDistributors });

    expect(listDistributorIds(app)).toEqual([NTFY.id]);
    expect(getSubscription()).toEqual(ENDPOINT);
  });

  it('is repeated at start, for a server that has lost the subscription', async () => {
    const { env, alice, getSubscription } = await createPhone();
    await renderNotifyingApp(alice);
    env.home.getAccount(alice.address).pushSubscription = null;

    await renderNotifyingApp(alice);

    expect(getSubscription()).toEqual(ENDPOINT);
  });

  it('is not repeated on returning to the foreground', async () => {
    const { alice } = await createPhone();
    const app = await renderNotifyingApp(alice);

    await app.changeDevice({});

    expect(alice.connection.findRequests('PUT /push-subscription')).toHaveLength(1);
  });

  it('falls back to FCM when the distributor is uninstalled', async () => {
    const { alice, getSubscription } = await createPhone();
    const app = await renderNotifyingApp(alice, { settings: { distributors: [FCM, NTFY] } });
    const pushEndpoint = { ...ENDPOINT, endpoint: 'https://fcm.example.org/wake' };

    await app.changeDevice({ distributors: [FCM], pushEndpoint });

    expect(listDistributorIds(app)).toEqual([FCM.id]);
    expect(getSubscription()).toEqual(pushEndpoint);
  });

  it('is not ready with a new distributor before the server has the endpoint', async () => {
    const { alice, getSubscription } = await createPhone();
    const app = await renderNotifyingApp(alice, { settings: PUSH_PRESETS.noDistributor });
    const subscriptionsWhenReady = [];
    app.services.push.getStateStore(alice.client).subscribe(({ method, phase }) => {
      if (method?.kind === 'distributor' && phase === 'ready') {
        subscriptionsWhenReady.push(getSubscription());
      }
    });

    await app.changeDevice(PUSH_PRESETS.onlyFcm);

    expect(subscriptionsWhenReady[0]).toEqual(ENDPOINT);
  });

  it('is revoked when the only distributor was uninstalled while the app was closed', async () => {
    const { alice, getSubscription } = await createPhone();
    await renderNotifyingApp(alice);

    await renderNotifyingApp(alice, { settings: PUSH_PRESETS.noDistributor });

    expect(getSubscription()).toBeNull();
  });

  it('uploads the endpoint that a distributor has replaced', async () => {
    const { alice, getSubscription } = await createPhone();
    const app = await renderNotifyingApp(alice, { isInForeground: false });
    app.settings.pushEndpoint = { ...ENDPOINT, endpoint: 'https://push.example.org/new' };

    await app.fireWake({ reason: 'endpoint-changed', instance: alice.client.id });

    expect(getSubscription()).toEqual(app.settings.pushEndpoint);
  });

  it('is retried when the network returns', async () => {
    const { alice, getSubscription } = await createPhone();
    await alice.goOffline();
    const app = await renderNotifyingApp(alice);

    await app.setOnline(true);

    expect(getSubscription()).toEqual(ENDPOINT);
  });

  it('completes a revocation that was chosen offline', async () => {
    const { alice, getSubscription } = await createPhone();
    const app = await renderNotifyingApp(alice);
    await app.setOnline(false);
    await actAndSettle(() => app.services.push.disablePush(alice.client));

    await app.setOnline(true);

    expect(getSubscription()).toBeNull();
  });

  it('is repeated for an account that registers with its server again', async () => {
    const { env, alice, getSubscription } = await createPhone();
    await renderNotifyingApp(alice);
    await actAndSettle(() => env.home.deleteAccount(alice.address));

    await actAndSettle(() => alice.client.account.registerAccount(''));

    expect(getSubscription()).toEqual(ENDPOINT);
  });
});

describe('push registration of two accounts', () => {
  async function createTwoAccounts() {
    const phone = await createPhone();
    const { env, alice } = phone;
    const { address } = await alice.createAccount({ host: env.remote.host, displayName: 'Work' });
    return {
      ...phone,
      getSecondSubscription: () => env.remote.getAccount(address).pushSubscription,
    };
  }

  it('succeeds for one while the server of the other is down', async () => {
    const { env, alice, getSecondSubscription } = await createTwoAccounts();
    env.home.stop();

    await renderNotifyingApp(alice);

    expect(getSecondSubscription()).toEqual(ENDPOINT);
  });

  it('moves both to the chosen distributor, even while one is still registering', async () => {
    const { alice } = await createTwoAccounts();
    const hold = createHold('response');
    alice.connection.intercept('GET /server-info', hold.interceptor, 1);
    const app = await renderNotifyingApp(alice, { settings: PUSH_PRESETS.severalDistributors });

    await actAndSettle(() => app.services.push.selectDistributor(alice.client, SUNUP.id));
    await actAndSettle(hold.release);

    expect(listDistributorIds(app)).toEqual([SUNUP.id, SUNUP.id]);
  });

  it('stays off for only the account that turned it off, after a restart too', async () => {
    const { alice, getSubscription, getSecondSubscription } = await createTwoAccounts();
    const app = await renderNotifyingApp(alice);
    await actAndSettle(() => app.services.push.disablePush(alice.client));

    await renderNotifyingApp(alice);

    expect(getSubscription()).toBeNull();
    expect(getSecondSubscription()).toEqual(ENDPOINT);
  });
});

describe('the permission prompt', () => {
  it('appears when the first account has been created', async () => {
    const env = createEnvironment();
    const app = await renderApp(await env.createEmptyPhone());
    expect(app.settings.notificationPermission).toBe('undetermined');

    await actAndSettle(() =>
      app.services.accounts.manager.createAccount({ host: env.home.host, displayName: 'Alice' }),
    );
    await actAndSettle(() => undefined);

    expect(app.settings.notificationPermission).toBe('granted');
  });

  it('does not appear again at the next start', async () => {
    const { alice } = await createPhone();
    await renderApp(alice);

    const app = await renderApp(alice);

    expect(app.settings.notificationPermission).toBe('undetermined');
  });
});
