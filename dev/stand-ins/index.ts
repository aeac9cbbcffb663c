import type { ClientPlatform } from '@waxwing/client';

import { FakeNotifications } from './notifications';
import { FakePushService } from './push';
import { createFakeQrScanner, type FakeQrScanner } from './qr-scanner';
import type { DeviceSettings } from './settings';
import {
  createLockableStorage,
  FakeClipboard,
  FakeLifecycle,
  FakeLinks,
  FakeNetwork,
  FakeSharing,
} from './system';

export { DEFAULT_SETTINGS, PUSH_PRESETS, type DeviceSettings } from './settings';

/** A `Platform` whose members also have methods that simulate the user and the system. */
export interface StandInPlatform extends ClientPlatform {
  readonly push: FakePushService;
  readonly notifications: FakeNotifications;
  readonly qrScanner: FakeQrScanner;
  readonly sharing: FakeSharing;
  readonly clipboard: FakeClipboard;
  readonly network: FakeNetwork;
  readonly lifecycle: FakeLifecycle;
  readonly links: FakeLinks;
  readonly NavigationBar: () => null;
}

/** Completes `clientPlatform` with stand-ins that run in the browser and in Node. */
export function createStandInPlatform(
  clientPlatform: ClientPlatform,
  settings: DeviceSettings,
): StandInPlatform {
  return {
    ...clientPlatform,
    secureStorage: createLockableStorage(clientPlatform.secureStorage, settings),
    push: new FakePushService(settings),
    notifications: new FakeNotifications(settings),
    qrScanner: createFakeQrScanner(settings),
    sharing: new FakeSharing(),
    clipboard: new FakeClipboard(),
    network: new FakeNetwork(),
    lifecycle: new FakeLifecycle(),
    links: new FakeLinks(),
    NavigationBar: () => null,
  };
}
