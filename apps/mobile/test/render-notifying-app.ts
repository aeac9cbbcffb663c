import { type DeviceSettings, PUSH_PRESETS } from '../../../dev/stand-ins';
import type { TestPhone } from '../../../test/support/test-phone';
import type { Route } from '../src/navigation/routes';
import type { LocalNotification, Wake } from '../src/platform/interfaces';
import { actAndSettle, renderApp, renderNextFrame } from './render-app';

interface Options {
  /** In the background no socket is opened, so only a wake fetches. */
  isInForeground?: boolean;
  route?: Route;
  settings?: Partial<DeviceSettings>;
  /** The id of the notification whose press launches the app. */
  pressedId?: string;
  /** The notifications that an earlier run has left. */
  shown?: LocalNotification[];
}

/** Like `renderApp`, on a phone with a UnifiedPush distributor and the notification permission. */
export async function renderNotifyingApp(
  phone: TestPhone,
  { isInForeground = true, route, settings, pressedId, shown = [] }: Options = {},
) {
  const app = await renderApp(phone, {
    route,
    settings: { ...PUSH_PRESETS.oneDistributor, notificationPermission: 'granted', ...settings },
    beforeStart: (platform) => {
      platform.lifecycle.setForeground(isInForeground);
      for (const notification of shown) void platform.notifications.showNotification(notification);
      if (pressedId) platform.notifications.tapNotification(pressedId);
    },
  });
  await renderNextFrame();
  const { lifecycle, notifications, push } = app.platform;
  const showNotification = jest.spyOn(notifications, 'showNotification');
  return {
    ...app,
    /** Also counts the notifications that were replaced or cleared. */
    countAlerts: () => showNotification.mock.calls.length,
    listNotifications: () => notifications.listNotifications(),
    pressNotification: async (id: string) => {
      await actAndSettle(() => notifications.tapNotification(id));
      await renderNextFrame();
    },
    fireWake: (wake?: Wake) => actAndSettle(() => push.fireWake(wake)),
    setForeground: (isActive: boolean) => actAndSettle(() => lifecycle.setForeground(isActive)),
    /** Leaves the app, changes the phone, and returns to the app. */
    changeDevice: (changes: Partial<DeviceSettings>) =>
      actAndSettle(() => {
        lifecycle.setForeground(false);
        Object.assign(app.settings, changes);
        lifecycle.setForeground(true);
      }),
  };
}
