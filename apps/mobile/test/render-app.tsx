import { act, render, screen } from '@testing-library/react-native';

import {
  createStandInPlatform,
  DEFAULT_SETTINGS,
  type DeviceSettings,
  type StandInPlatform,
} from '../../../dev/stand-ins';
import { AppRun } from '../../../test/support/app-run';
import { flushMicrotasks } from '../../../test/support/fake-clock';
import { TestEnvironment } from '../../../test/support/test-environment';
import type { TestPhone } from '../../../test/support/test-phone';
import { App } from '../src/App';
import type { Route } from '../src/navigation/routes';
import { createServices } from '../src/services';
import { listClients } from '../src/store/accounts-store';

interface AppOptions {
  /** Opened as soon as the app has started. */
  route?: Route;
  settings?: Partial<DeviceSettings>;
  /** Runs before the services are created, as for a link that launches the app. */
  beforeStart?: (platform: StandInPlatform) => void;
}

const environments: TestEnvironment[] = [];
const stopCallbacks = new Map<TestPhone, () => void>();

function stopApp(phone: TestPhone) {
  stopCallbacks.get(phone)?.();
  stopCallbacks.delete(phone);
}

afterEach(async () => {
  for (const phone of stopCallbacks.keys()) stopApp(phone);
  await Promise.all(environments.splice(0).map((environment) => environment.dispose()));
});

/** Two stand-in servers, disposed after the test. Its fake clock starts at the real time. */
export function createEnvironment(startTime = Date.now()) {
  const environment = new TestEnvironment(startTime);
  environments.push(environment);
  return environment;
}

/** Runs something that happens outside the app, such as a peer's message, and renders its result. */
export async function actAndSettle<Result>(action: () => Result | Promise<Result>) {
  let result!: Result;
  await act(async () => {
    result = await action();
    await flushMicrotasks();
  });
  return result;
}

/** A list renders the rows outside its viewport in the frame after its first. */
export function renderNextFrame() {
  return actAndSettle(() => new Promise(requestAnimationFrame));
}

/**
 * Launches the app on the storage and the network connection of `phone`, after killing whatever ran
 * there. The phone's shorthand methods, such as `listBodies`, then act on the app's first account.
 */
export async function renderApp(phone: TestPhone, options: AppOptions = {}) {
  stopApp(phone);
  await phone.stop();
  const run = new AppRun(phone.platform, (operation) => phone.beforeOperation?.(operation));
  const settings = { ...DEFAULT_SETTINGS, ...options.settings };
  const platform = createStandInPlatform(run.platform, settings);
  options.beforeStart?.(platform);

  const services = createServices(platform);
  services.accounts.state.subscribe((state) => {
    phone.accounts = state.accounts;
    phone.address ||= listClients(state)[0]?.address ?? '';
  });
  if (options.route) services.routes.openRoute(options.route);
  await flushMicrotasks();
  render(<App services={services} />);
  const { unmount } = screen;
  stopCallbacks.set(phone, () => {
    unmount();
    run.kill();
    services.queryCache.clear();
  });
  await actAndSettle(flushMicrotasks);

  return {
    services,
    platform,
    settings,
    openRoute: (route: Route, accountId?: string) =>
      actAndSettle(() => services.routes.openRoute(route, accountId)),
    /** Airplane mode, or its end: changes the connection and what the system reports. */
    setOnline: (isOnline: boolean) =>
      actAndSettle(() => {
        if (isOnline) phone.connection.goOnline();
        else phone.connection.goOffline();
        platform.network.setConnected(isOnline);
      }),
  };
}
