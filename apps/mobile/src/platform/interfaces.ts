import type { ClientPlatform, Unsubscribe } from '@waxwing/client';
import type { ComponentType } from 'react';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

/** An installed app or service that can deliver Web Push messages. */
export interface PushDistributor {
  readonly id: string;
  /** The label of the distributor's app. */
  readonly name: string;
  readonly method: 'unifiedpush' | 'fcm';
}

export interface PushStatus {
  /** The usable distributors. FCM is listed only where it can work. Empty on iOS. */
  readonly distributors: readonly PushDistributor[];
  /** True where the system wakes the app on its own schedule instead of by push. */
  readonly usesBackgroundRefresh: boolean;
}

export interface PushRegistration {
  /** The local id of the account. Each account has its own endpoint. */
  readonly instance: string;
  /** All accounts share one distributor: registering with another ends every other endpoint. */
  readonly distributorId: string;
  /** As `GET /server-info` returns it. */
  readonly vapidPublicKey: string;
}

/** The body of `PUT /push-subscription`. Keys are padded standard base64. */
export interface PushEndpoint {
  readonly endpoint: string;
  readonly p256dh: string;
  readonly auth: string;
}

export interface Wake {
  /** `endpoint-changed`: the distributor replaced or revoked the endpoint, so register again. */
  readonly reason: 'push' | 'endpoint-changed' | 'background-refresh';
  /** The account's local id, or null if the wake is for every account. */
  readonly instance: string | null;
}

export interface PushService {
  /** Rejects if the distributor refuses or does not answer in time. */
  register(registration: PushRegistration): Promise<PushEndpoint>;
  unregister(instance: string): Promise<void>;
  /** The system keeps the app running until the listener's promise settles. */
  onWake(listener: (wake: Wake) => Promise<void>): Unsubscribe;
  status(): Promise<PushStatus>;
}

export interface LocalNotification {
  /** Showing a notification again under the same id replaces it. */
  readonly id: string;
  readonly title: string;
  /** Plain text. */
  readonly body?: string;
  /** The name under which Android's settings list the app's notifications. */
  readonly channelName: string;
}

export interface Notifications {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  showNotification(notification: LocalNotification): Promise<void>;
  listNotificationIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  /** Also reports the notification that launched the app, possibly twice. */
  onPress(listener: (id: string) => void): Unsubscribe;
}

export interface QrCameraProps {
  readonly isActive: boolean;
  /** May be called many times for one code. */
  readonly onScan: (text: string) => void;
  /** The device has no usable camera, or the camera failed. */
  readonly onError: () => void;
}

export interface QrScanner {
  requestPermission(): Promise<PermissionState>;
  /** A camera view that fills its parent. */
  readonly Camera: ComponentType<QrCameraProps>;
}

export interface Sharing {
  /** Opens the system's share sheet. Dismissing it is not an error. */
  shareText(text: string): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface NetworkState {
  /** Calls `listener` with the current state and on each change. The state is only a hint. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  onChange(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Android only: the app's window has regained the input focus, such as from a modal's window. */
  onWindowFocus(listener: () => void): Unsubscribe;
  /** Removes the launch screen. */
  hideSplashScreen(): Promise<void>;
}

export interface Links {
  /** Reports each `waxwing://` link that opens the app, including the one that launched it. */
  onOpen(listener: (link: string) => void): Unsubscribe;
  openWebLink(url: string): Promise<void>;
  /** Opens this app's page in the system's settings. */
  openSystemSettings(): Promise<void>;
}

interface NavigationBarProps {
  /** The colour of the buttons, as for `StatusBar`. */
  readonly barStyle: 'light-content' | 'dark-content';
}

/** Everything that the app takes from the phone. The entry point builds it. */
export interface Platform extends ClientPlatform {
  readonly push: PushService;
  readonly notifications: Notifications;
  readonly qrScanner: QrScanner;
  readonly sharing: Sharing;
  readonly clipboard: Clipboard;
  readonly network: NetworkState;
  readonly lifecycle: AppLifecycle;
  readonly links: Links;
  /** Styles Android's three-button navigation bar. The one that was mounted last applies. */
  readonly NavigationBar: ComponentType<NavigationBarProps>;
}
