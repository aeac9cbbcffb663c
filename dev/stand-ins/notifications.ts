import type {
  LocalNotification,
  Notifications,
  PermissionState,
} from '../../apps/mobile/src/platform/interfaces';
import { Emitter } from './emitter';
import { answerPrompt, type DeviceSettings } from './settings';

export class FakeNotifications implements Notifications {
  private readonly shownById = new Map<string, LocalNotification>();
  private readonly presses = new Emitter<string>();
  readonly onPress = this.presses.subscribe;

  constructor(private readonly settings: DeviceSettings) {}

  async getPermission(): Promise<PermissionState> {
    return this.settings.notificationPermission;
  }

  requestPermission(): Promise<PermissionState> {
    return answerPrompt(this.settings, 'notificationPermission');
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    if (this.settings.notificationPermission !== 'granted') return;
    this.shownById.set(notification.id, notification);
  }

  async listNotificationIds(): Promise<string[]> {
    return [...this.shownById.keys()];
  }

  async cancelNotification(id: string): Promise<void> {
    this.shownById.delete(id);
  }

  listNotifications(): LocalNotification[] {
    return [...this.shownById.values()];
  }

  tapNotification(id: string): void {
    this.shownById.delete(id);
    this.presses.emitOrQueueEvent(id);
  }
}
