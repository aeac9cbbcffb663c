import { Platform } from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { LocalNotification, Notifications, PermissionState } from '../interfaces';
import { reportError } from './report-error';

const CHANNEL_ID = 'messages';

function getPermissionState({ authorizationStatus }: NotificationSettings): PermissionState {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** On Android the library parses the title and the body as HTML. */
function escapeMarkup(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

async function showNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, channelName } = notification;
  // Creating an existing channel only updates its name. iOS ignores the call.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: escapeMarkup(title),
    body: body && escapeMarkup(body),
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.MESSAGE,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      pressAction: { id: 'default' },
      // Android 7 has no channels, and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    ios: { sound: 'default' },
  });
}

export function createNotifications(): Notifications {
  const pressListeners = new Set<(id: string) => void>();

  function emitPress(id: string | undefined): void {
    if (id !== undefined) pressListeners.forEach((listener) => listener(id));
  }

  /** The library also stores each press as the "initial notification" until that is read. */
  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type !== EventType.PRESS || pressListeners.size === 0) return;
    emitPress(detail.notification?.id);
    // Discarding the stored copy keeps a later subscriber from opening this chat again.
    await notifee.getInitialNotification().catch(reportError);
  }

  // A press that brings the app to the foreground is a background event.
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    getPermission: async () => getPermissionState(await notifee.getNotificationSettings()),
    requestPermission: async () => getPermissionState(await notifee.requestPermission()),
    showNotification,

    async listNotificationIds() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed.flatMap(({ notification }) => notification.id ?? []);
    },

    cancelNotification: (id) => notifee.cancelDisplayedNotification(id),

    onPress(listener) {
      pressListeners.add(listener);
      notifee
        .getInitialNotification()
        .then((initial) => emitPress(initial?.notification.id))
        .catch(reportError);
      return () => pressListeners.delete(listener);
    },
  };
}
