import type { SecureStorage, Unsubscribe } from '@waxwing/client';

import type {
  AppLifecycle,
  Clipboard,
  Links,
  NetworkState,
  Sharing,
} from '../../apps/mobile/src/platform/interfaces';
import { Emitter } from './emitter';
import type { DeviceSettings } from './settings';

export class FakeLifecycle implements AppLifecycle {
  isSplashScreenVisible = true;
  private isActive = true;
  private readonly changes = new Emitter<boolean>();
  readonly onChange = this.changes.subscribe;

  isInForeground(): boolean {
    return this.isActive;
  }

  /** The stand-in has a single window, which never loses the focus. */
  onWindowFocus(): Unsubscribe {
    return () => {};
  }

  async hideSplashScreen(): Promise<void> {
    this.isSplashScreenVisible = false;
  }

  setForeground(isInForeground: boolean): void {
    if (isInForeground === this.isActive) return;
    this.isActive = isInForeground;
    void this.changes.emitEvent(isInForeground);
  }
}

export class FakeNetwork implements NetworkState {
  isConnected = true;
  private readonly changes = new Emitter<boolean>();

  onChange(listener: (isConnected: boolean) => void): Unsubscribe {
    listener(this.isConnected);
    return this.changes.subscribe(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    void this.changes.emitEvent(isConnected);
  }
}

export class FakeLinks implements Links {
  readonly openedWebLinks: string[] = [];
  systemSettingsOpenCount = 0;
  private readonly incomingLinks = new Emitter<string>();
  readonly onOpen = this.incomingLinks.subscribe;

  async openWebLink(url: string): Promise<void> {
    this.openedWebLinks.push(url);
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }

  /** Opens the app with a `waxwing://` link. Before the app has started, that is a cold start. */
  openAppLink(link: string): void {
    this.incomingLinks.emitOrQueueEvent(link);
  }
}

export class FakeClipboard implements Clipboard {
  text: string | null = null;
  private readonly copies = new Emitter<string>();
  readonly onCopy = this.copies.subscribe;

  copyText(text: string): void {
    this.text = text;
    void this.copies.emitEvent(text);
  }
}

export class FakeSharing implements Sharing {
  readonly sharedTexts: string[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}

/** Wraps `storage` so that every call rejects while `settings.isKeychainLocked` is true. */
export function createLockableStorage(
  storage: SecureStorage,
  settings: DeviceSettings,
): SecureStorage {
  async function runUnlocked<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (settings.isKeychainLocked) throw new Error('The keychain is locked.');
    return operation();
  }
  return {
    getItem: (key) => runUnlocked(() => storage.getItem(key)),
    setItem: (key, value) => runUnlocked(() => storage.setItem(key, value)),
    removeItem: (key) => runUnlocked(() => storage.removeItem(key)),
    listKeys: () => runUnlocked(() => storage.listKeys()),
  };
}
